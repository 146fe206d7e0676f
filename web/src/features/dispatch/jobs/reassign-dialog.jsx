import { TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { formatMiles } from "@recovery/common/rules/distance";
import { readPounds } from "@recovery/common/rules/money";
import { labelOf } from "@recovery/common/rules/typed-text";
import { reassignmentSchema } from "@recovery/common/schemas/dispatch-jobs";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { FieldNote } from "@/components/ui/field";
import { TwoLines } from "@/components/ui/table";

import { SearchBox } from "../components/filters";
import { QueryResult } from "../components/query-result";
import { FormDialog } from "../forms/dialogs";
import { PayField } from "../forms/fields";
import { checkTyped, poundsAsTyped } from "../forms/typed-values";
import { doubtPay } from "../forms/unlikely-figures";
import { Presence } from "../operators/operator-status";
import { actOnJob } from "../queries/jobs";
import { candidatesQuery } from "../queries/operators";
import "./reassign-dialog.css";

const READERS = {
  operatorId: (id) => (id ? { value: id } : { error: "Choose an operator." }),
  earningsPence: readPounds,
};

export function ReassignDialog({ job, ...dialogProps }) {
  return (
    <FormDialog
      title={`Give job ${job.reference} to an operator`}
      lead={`Agree it with them first.${job.operator ? ` It is taken from ${job.operator.name}.` : ""}`}
      submitLabel="Give them the job"
      done={`Job ${job.reference} given to the operator`}
      initial={{ operatorId: "", earningsPence: poundsAsTyped(job.earningsPence) }}
      check={(values) => checkTyped(reassignmentSchema, values, READERS)}
      doubts={({ earningsPence }) => [doubtPay(earningsPence, job.earningsPence)]}
      onSubmit={(body) => actOnJob(job, "reassign", body)}
      {...dialogProps}
    >
      {(form) => (
        <>
          <OperatorPicker job={job} {...form.field("operatorId")} />
          <PayField form={form} />
        </>
      )}
    </FormDialog>
  );
}

function OperatorPicker({ job, name, value, error, onChange }) {
  const [q, setQ] = useState("");
  const query = useQuery(candidatesQuery(job.id, q));

  // A search, or a change in the ranking, can take the chosen operator off the list. Nobody gets a job unseen.
  const isChoiceGone = Boolean(value) && !query.data?.operators.some(({ id }) => id === value);
  useEffect(() => {
    if (isChoiceGone) onChange("");
  }, [isChoiceGone, onChange]);

  return (
    <>
      <SearchBox label="Find an operator" placeholder="Name, plate or mobile" value={q} onSearch={setQ} />
      <QueryResult query={query}>
        {({ operators, total }) => (
          <div
            className="operator-picker"
            role="radiogroup"
            aria-label="Operator"
            // With nobody free, it holds nothing that the keyboard could scroll it by.
            tabIndex={operators.every(({ activeJobId }) => activeJobId) ? 0 : undefined}
          >
            {operators.map((operator) => (
              <label key={operator.id}>
                <input
                  type="radio"
                  name={name}
                  checked={operator.id === value}
                  disabled={Boolean(operator.activeJobId)}
                  aria-invalid={Boolean(error)}
                  onChange={() => onChange(operator.id)}
                />
                <TwoLines
                  detail={`${labelOf(TRUCK_TYPE_LABELS, operator.truckType)} · home ${formatMiles(operator.homeMiles)} away`}
                >
                  <span className="cluster" data-align="apart">
                    <strong>{operator.name}</strong>
                    <Presence operator={operator} />
                  </span>
                </TwoLines>
              </label>
            ))}
            {operators.length === 0 && <p className="muted">No other approved operator matches.</p>}
            {total > operators.length && <p className="muted">There are more. Search to find them.</p>}
          </div>
        )}
      </QueryResult>
      <FieldNote error={error} />
    </>
  );
}
