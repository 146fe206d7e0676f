import { readPounds } from "@recovery/common/rules/money";
import {
  cancellationSchema,
  jobChangeSchema,
  markDeliveredSchema,
  releaseSchema,
  reofferSchema,
} from "@recovery/common/schemas/dispatch-jobs";
import { checkForm, line } from "@recovery/common/schemas/fields";

import { ChoiceField, TextField } from "@/components/ui/field";
import { serverNow } from "@/services/http";

import { FormDialog } from "../forms/dialogs";
import { ExpiryField, PayField, ReasonField } from "../forms/fields";
import { checkTyped, expiryReader, poundsAsTyped, readOptionalPounds } from "../forms/typed-values";
import { doubtPay, doubtPayLine } from "../forms/unlikely-figures";
import { AttachedPayLine, NO_PAY_LINE, PAY_LINE_READERS } from "../pay/pay-lines";
import { actOnJob, changeJob } from "../queries/jobs";
import { describePay } from "./job-status";
import { OfferReach } from "./offer-reach";
import { checkWithNextPickup, NextPickupField, NO_NEXT_PICKUP, typedPlaceOf } from "./vehicle-place";

const loadedCancellationSchema = cancellationSchema.safeExtend({
  dropOff: line(200, "Say where the operator should leave the vehicle."),
});

const ENDINGS = [
  { value: false, label: "Delivered" },
  { value: true, label: "Fixed at the roadside" },
];

function whoIsTold({ customerPhoneTextable, messages, operator: running, custody }) {
  const operator = running ?? custody?.operator;
  const hasNoGateway = messages.at(-1)?.reason === "noGateway";
  if (customerPhoneTextable && !hasNoGateway) {
    return `The customer${operator ? ` and ${operator.name}` : ""} will be told.`;
  }
  return `${operator ? `${operator.name} will be told. ` : ""}The customer gets no text, so ring them.`;
}

export function CancelDialog({ job, ...dialogProps }) {
  const holder = job.custody?.operator;
  return (
    <FormDialog
      title={`Cancel job ${job.reference}`}
      lead={`${whoIsTold(job)} This can't be undone.`}
      submitLabel="Cancel the job"
      variant="danger"
      done={`Job ${job.reference} cancelled`}
      initial={{ reason: "", dropOff: "", ...NO_PAY_LINE }}
      check={(values) =>
        checkTyped(holder ? loadedCancellationSchema : cancellationSchema, values, PAY_LINE_READERS)
      }
      doubts={({ payLinePence }) => [doubtPayLine(payLinePence)]}
      onSubmit={(body) => actOnJob(job, "cancel", body)}
      {...dialogProps}
    >
      {(form) => (
        <>
          <ReasonField form={form} hasOperator={Boolean(job.operator ?? holder)} />
          {holder && (
            <TextField
              label="Where to leave the vehicle"
              hint={`It is on ${holder.name}'s truck now. The customer is told this place too.`}
              {...form.field("dropOff")}
            />
          )}
          <AttachedPayLine form={form} operatorName={(job.operator ?? holder)?.name} />
        </>
      )}
    </FormDialog>
  );
}

export function TakeBackDialog({ job, ...dialogProps }) {
  const next =
    job.status === "loaded"
      ? "waits for you to find another truck. The vehicle stays on theirs"
      : "is offered to everyone else";
  return (
    <FormDialog
      title={`Take back job ${job.reference}`}
      lead={`${job.operator.name} loses the job's pay, and it ${next}.`}
      submitLabel="Take it back"
      variant="danger"
      done={`Job ${job.reference} taken back`}
      initial={{ reason: "", ...NO_PAY_LINE }}
      check={(values) => checkTyped(releaseSchema, values, PAY_LINE_READERS)}
      doubts={({ payLinePence }) => [doubtPayLine(payLinePence)]}
      onSubmit={(body) => actOnJob(job, "release", body)}
      {...dialogProps}
    >
      {(form) => (
        <>
          <ReasonField form={form} />
          <AttachedPayLine form={form} operatorName={job.operator.name} />
        </>
      )}
    </FormDialog>
  );
}

export function MarkDeliveredDialog({ job, ...dialogProps }) {
  return (
    <FormDialog
      title={`Mark job ${job.reference} delivered`}
      lead={`${job.operator.name} earns ${describePay(job)}. This can't be undone.`}
      submitLabel="Mark it delivered"
      done={`Job ${job.reference} is done`}
      initial={{ note: "", fixedAtRoadside: false }}
      check={(values) => checkForm(markDeliveredSchema, values)}
      onSubmit={(body) => actOnJob(job, "deliver", body)}
      {...dialogProps}
    >
      {(form) => (
        <>
          <TextField
            label={`How you know that it was ${form.values.fixedAtRoadside ? "fixed" : "delivered"}`}
            multiline
            rows={2}
            {...form.field("note")}
          />
          {!job.pickupEmpty && (
            <ChoiceField label="How it ended" options={ENDINGS} {...form.field("fixedAtRoadside")} />
          )}
        </>
      )}
    </FormDialog>
  );
}

export function RaisePayDialog({ job, ...dialogProps }) {
  return (
    <FormDialog
      title={`Raise the pay for ${job.reference}`}
      lead={`It pays ${describePay(job)} now.`}
      submitLabel="Set the pay"
      done="Pay changed"
      initial={{ earningsPence: "" }}
      check={(values) => checkTyped(jobChangeSchema, values, { earningsPence: readPounds })}
      doubts={({ earningsPence }) => [doubtPay(earningsPence, job.earningsPence)]}
      onSubmit={(body) => changeJob(job.id, body)}
      {...dialogProps}
    >
      {(form) => <PayField form={form} />}
    </FormDialog>
  );
}

export function OfferAgainDialog({ job, ...dialogProps }) {
  const readers = () => ({ earningsPence: readOptionalPounds, offerExpiresAt: expiryReader(serverNow()) });
  const isFixed = job.type === "fixed";
  return (
    <FormDialog
      title={`Offer job ${job.reference} again`}
      submitLabel="Offer it"
      done={`Job ${job.reference} is on offer`}
      initial={{
        earningsPence: isFixed ? poundsAsTyped(job.earningsPence) : "",
        offerExpiresAt: "",
        ...NO_NEXT_PICKUP,
      }}
      check={(values) => checkWithNextPickup(job, reofferSchema, values, readers())}
      doubts={({ earningsPence }) => [doubtPay(earningsPence, job.earningsPence)]}
      onSubmit={(body) => actOnJob(job, "reoffer", body)}
      {...dialogProps}
    >
      {(form) => (
        <>
          <NextPickupField job={job} form={form} />
          {isFixed && <PayField form={form} />}
          <ExpiryField form={form} type={job.type} />
          <OfferReach pickup={typedPlaceOf(form.values) ?? job.nextPickup} jobId={job.id} />
        </>
      )}
    </FormDialog>
  );
}
