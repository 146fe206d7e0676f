import { TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { formatMiles } from "@recovery/common/rules/distance";
import { readPounds } from "@recovery/common/rules/money";
import { labelOf } from "@recovery/common/rules/typed-text";
import { reassignmentSchema } from "@recovery/common/schemas/dispatch-jobs";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { FieldNote } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { TwoLines } from "@/components/ui/table";

import { SearchBox } from "../components/filters";
import { PhoneLink } from "../components/links";
import { QueryResult } from "../components/query-result";
import { SteadyList } from "../components/steady-list";
import { Age } from "../components/times";
import { FormDialog } from "../forms/dialogs";
import { PayField } from "../forms/fields";
import { checkTyped, poundsAsTyped, readChosenOperator } from "../forms/typed-values";
import { doubtPay, doubtPayLine } from "../forms/unlikely-figures";
import { Presence } from "../operators/operator-status";
import { AttachedPayLine, NO_PAY_LINE, PAY_LINE_READERS } from "../pay/pay-lines";
import { actOnJob } from "../queries/jobs";
import { candidatesQuery } from "../queries/operators";
import { checkWithNextPickup, NextPickupField, NO_NEXT_PICKUP } from "./vehicle-place";
import "./reassign-dialog.css";

const READERS = { operatorId: readChosenOperator, earningsPence: readPounds, ...PAY_LINE_READERS };

export function ReassignDialog({ job, ...dialogProps }) {
  const isGivenBack = ({ operatorId }) => operatorId === job.custody?.operator.id;
  return (
    <FormDialog
      title={`Give job ${job.reference} to an operator`}
      lead={`Agree it with them first.${job.operator ? ` It is taken from ${job.operator.name}.` : ""}`}
      submitLabel="Give them the job"
      done={`Job ${job.reference} given to the operator`}
      initial={{
        operatorId: "",
        earningsPence: poundsAsTyped(job.earningsPence),
        ...NO_NEXT_PICKUP,
        ...NO_PAY_LINE,
      }}
      check={(values) =>
        isGivenBack(values)
          ? checkTyped(reassignmentSchema, values, READERS)
          : checkWithNextPickup(job, reassignmentSchema, values, READERS)
      }
      doubts={({ earningsPence, payLinePence }) => [
        doubtPay(earningsPence, job.earningsPence),
        doubtPayLine(payLinePence),
      ]}
      onSubmit={(body) => actOnJob(job, "reassign", body)}
      {...dialogProps}
    >
      {(form) => (
        <>
          <OperatorPicker job={job} {...form.field("operatorId")} />
          {isGivenBack(form.values) ? (
            <Notice>The vehicle is on their truck, so they get the job back as loaded.</Notice>
          ) : (
            <NextPickupField job={job} form={form} />
          )}
          <PayField form={form} />
          <AttachedPayLine form={form} operatorName={(job.operator ?? job.custody?.operator)?.name} />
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
      <QueryResult key={q} query={query}>
        {({ operators, total }) => (
          <div className="operator-picker" role="radiogroup" aria-label="Operator">
            <SteadyList items={operators} className="operator-picker-list">
              {(operator) => (
                <Candidate
                  operator={operator}
                  name={name}
                  checked={operator.id === value}
                  aria-invalid={Boolean(error)}
                  onChange={() => onChange(operator.id)}
                />
              )}
            </SteadyList>
            {operators.length === 0 && <p className="muted">No other approved operator matches.</p>}
            {total > operators.length && <p className="muted">There are more. Search to find them.</p>}
          </div>
        )}
      </QueryResult>
      <FieldNote error={error} />
    </>
  );
}

function Candidate({ operator, ...radioProps }) {
  const miles = formatMiles(operator.miles);
  const distance =
    operator.milesFrom === "position" ? (
      <>
        {miles} away, <Age of={operator.positionAt} />
      </>
    ) : (
      `home ${miles} away`
    );
  return (
    <>
      <label>
        <input type="radio" disabled={Boolean(operator.activeJobId)} {...radioProps} />
        <TwoLines
          detail={
            <>
              {labelOf(TRUCK_TYPE_LABELS, operator.truckType)} · {distance}
            </>
          }
        >
          <span className="cluster">
            <strong>{operator.name}</strong>
            <Presence operator={operator} />
          </span>
        </TwoLines>
      </label>
      <PhoneLink number={operator.mobile} />
    </>
  );
}
