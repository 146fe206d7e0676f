import { DOCUMENT_LABELS, OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { labelOf } from "@recovery/common/rules/typed-text";
import { operatorStatusSchema } from "@recovery/common/schemas/accounts";
import { checkForm } from "@recovery/common/schemas/fields";

import { ChoiceField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";

import { ActionButton, DialogButton } from "../components/buttons";
import { FormDialog } from "../forms/dialogs";
import { ReasonField } from "../forms/fields";
import { setOperatorStatus } from "../queries/operators";

const TONES = { pending: "warning", approved: "good", rejected: "danger", suspended: "danger" };

export function OperatorStatus({ operator: { status } }) {
  return <Pill tone={TONES[status]}>{labelOf(OPERATOR_STATUS_LABELS, status)}</Pill>;
}

export function Presence({ operator: { activeJobId, online, quiet } }) {
  if (activeJobId) return <Pill tone="info">On a job</Pill>;
  if (!online) return <Pill>Offline</Pill>;
  return quiet ? <Pill tone="warning">Online, gone quiet</Pill> : <Pill tone="good">Online</Pill>;
}

/** What can be decided against an operator, by their present status. */
const REFUSALS = {
  pending: {
    status: "rejected",
    verb: "Reject",
    lead: "They can send new documents afterwards.",
    retakeHint: "The others are kept. With none chosen, they send all four.",
  },
  approved: {
    status: "suspended",
    verb: "Suspend",
    lead: "They get no offers until you approve them again.",
  },
  suspended: {
    status: "suspended",
    verb: "Ask",
    label: "Ask for documents",
    lead: "They stay suspended until you approve them again.",
    outcome: "asked for new documents",
    retakeHint: "The others are kept.",
    schema: operatorStatusSchema.refine(({ retake }) => retake.length > 0, {
      path: ["retake"],
      message: "Choose the photos that you need.",
    }),
  },
};
const DOCUMENT_OPTIONS = Object.entries(DOCUMENT_LABELS).map(([value, label]) => ({ value, label }));

export function OperatorActions({ operator, seen }) {
  const { id, name, status, documentsSubmitted } = operator;
  const refusal = REFUSALS[status];
  const variant = status === "suspended" ? undefined : "danger";
  const canApprove = status !== "approved";

  return (
    <div className="cluster" role="group" aria-label="Operator actions">
      {canApprove && (
        <ActionButton
          variant="primary"
          disabled={!documentsSubmitted}
          action={() => seen.send((version) => setOperatorStatus(id, { status: "approved", version }))}
          done={`${name} is approved`}
        >
          Approve
        </ActionButton>
      )}
      {refusal && (
        <DialogButton
          variant={variant}
          dialog={(close) => (
            <RefusalDialog
              operator={operator}
              refusal={refusal}
              variant={variant}
              onDecided={seen.follow}
              onClose={close}
            />
          )}
        >
          {refusal.label ?? refusal.verb}
        </DialogButton>
      )}
      {canApprove && !documentsSubmitted && (
        <span className="muted">Approval needs their four documents.</span>
      )}
    </div>
  );
}

function RefusalDialog({ operator, refusal, onDecided, ...dialogProps }) {
  const { status, verb, lead, outcome = status, retakeHint, schema = operatorStatusSchema } = refusal;
  return (
    <FormDialog
      title={`${verb} ${operator.name}`}
      lead={operator.activeJobId ? `${lead} The job that they are on is taken back.` : lead}
      submitLabel={`${verb} them`}
      version={operator.version}
      done={`${operator.name} is ${outcome}`}
      initial={{ status, reason: operator.rejectReason ?? "", retake: operator.retake ?? [] }}
      check={(values) => checkForm(schema, values)}
      onSubmit={(change) => setOperatorStatus(operator.id, change).then(onDecided)}
      {...dialogProps}
    >
      {(form) => (
        <>
          {operator.vehiclesHeld.map(({ jobId, reference, make, model, registration }) => (
            <Notice key={jobId} tone="warning" title="A customer's vehicle is on their truck">
              {make} {model}, {registration}, from job {reference}. Agree with them where it goes. It stays
              under Needs attention until it is off.
            </Notice>
          ))}
          <ReasonField form={form} />
          {retakeHint && (operator.documentsSubmitted || status === "suspended") && (
            <ChoiceField
              multiple
              label="Photos to take again"
              options={DOCUMENT_OPTIONS}
              hint={retakeHint}
              {...form.field("retake")}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
