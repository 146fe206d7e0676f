import { jobStatusLabel } from "@recovery/common/rules/job-statuses";
import { isFinished } from "@recovery/common/rules/job-steps";
import { formatPounds, readSignedPounds } from "@recovery/common/rules/money";
import { payLineSchema } from "@recovery/common/schemas/dispatch-jobs";
import { Plus } from "lucide-react";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { ChoiceField, FieldGrid, TextField } from "@/components/ui/field";
import { TwoLines } from "@/components/ui/table";

import { ClockTime } from "../components/times";
import { FormDialog } from "../forms/dialogs";
import { checkTyped, readChosenOperator, readOptionalSignedPounds } from "../forms/typed-values";
import { doubtPayLine } from "../forms/unlikely-figures";
import { JobDialogButton } from "../jobs/job-dialog-button";
import { actOnJob } from "../queries/jobs";
import "./pay.css";

export const NO_PAY_LINE = { payLinePence: "", payLineReason: "" };
export const PAY_LINE_READERS = { payLinePence: readOptionalSignedPounds };

const READERS = { operatorId: readChosenOperator, amountPence: readSignedPounds };

function PayLineFields({ amount, reason }) {
  return (
    <FieldGrid>
      <TextField label="Amount (£)" hint="A minus takes pay off." {...amount} />
      <TextField label="What it is for" hint="Such as a toll. They see this." {...reason} />
    </FieldGrid>
  );
}

/** For a dialog whose action may leave an operator owed. Its form starts with `NO_PAY_LINE`. */
export function AttachedPayLine({ form, operatorName }) {
  const [isOpen, setOpen] = useState(false);
  if (isOpen) {
    return (
      <>
        <strong>Pay line{operatorName && ` for ${operatorName}`} (optional)</strong>
        <PayLineFields
          amount={{ ...form.field("payLinePence"), autoFocus: true }}
          reason={form.field("payLineReason")}
        />
      </>
    );
  }
  return (
    operatorName && (
      <div>
        <Button icon={Plus} onClick={() => setOpen(true)}>
          Add a pay line for {operatorName}
        </Button>
      </div>
    )
  );
}

function PayLineDialog({ job, ...dialogProps }) {
  const names = new Map(
    job.assignments.map(({ operatorId, operatorName, truckPlate }) => [
      operatorId,
      `${operatorName} (${truckPlate})`,
    ]),
  );
  const options = [...names].map(([value, label]) => ({ value, label }));
  return (
    <FormDialog
      title={`Add a pay line to ${job.reference}`}
      lead="It counts in today's pay. A line can't be changed, so put a mistake right with an opposite one."
      submitLabel="Add the line"
      done="Pay line added"
      initial={{ operatorId: options.length === 1 ? options[0].value : "", amountPence: "", reason: "" }}
      check={(values) => checkTyped(payLineSchema, values, READERS)}
      doubts={({ amountPence }) => [doubtPayLine(amountPence)]}
      onSubmit={(body) => actOnJob(job, "pay-lines", body)}
      {...dialogProps}
    >
      {(form) => (
        <>
          <ChoiceField label="Operator" options={options} {...form.field("operatorId")} />
          <PayLineFields amount={form.field("amountPence")} reason={form.field("reason")} />
        </>
      )}
    </FormDialog>
  );
}

function PayRow({ pence, detail, children }) {
  return (
    <li className="pay-row">
      <TwoLines detail={detail}>{children}</TwoLines>
      <strong className="unbroken">{formatPounds(pence)}</strong>
    </li>
  );
}

export const hasHadOperator = (job) => job.assignments.length > 0;

export function JobPay({ job }) {
  return (
    <>
      <ul className="stack bare-list">
        {job.status === "delivered" && (
          <PayRow
            pence={job.earningsPence}
            detail={job.assignments.find(({ outcome }) => outcome === "delivered")?.operatorName}
          >
            {jobStatusLabel(job)}
          </PayRow>
        )}
        {job.payLines.map(({ id, amountPence, reason, operatorName, earnedAt }) => (
          <PayRow
            key={id}
            pence={amountPence}
            detail={
              <>
                {operatorName} · <ClockTime at={earnedAt} />
              </>
            }
          >
            {reason}
          </PayRow>
        ))}
        {job.payLines.length > 0 && (
          <PayRow pence={job.owedPence}>
            <strong>{isFinished(job) ? "Owed" : "Owed so far"}</strong>
          </PayRow>
        )}
      </ul>
      <div>
        <JobDialogButton
          job={job}
          label="Add a pay line"
          icon={Plus}
          Dialog={PayLineDialog}
          when={hasHadOperator}
        />
      </div>
    </>
  );
}
