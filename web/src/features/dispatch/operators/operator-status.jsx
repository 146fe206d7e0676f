import { OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { labelOf } from "@recovery/common/rules/typed-text";
import { operatorStatusSchema } from "@recovery/common/schemas/accounts";
import { checkForm } from "@recovery/common/schemas/fields";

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

const REFUSALS = {
  pending: { status: "rejected", verb: "Reject", lead: "They can send new documents afterwards." },
  approved: {
    status: "suspended",
    verb: "Suspend",
    lead: "They get no offers until you approve them again.",
  },
};

export function OperatorActions({ operator }) {
  const { id, name, status, documentsSubmitted } = operator;
  const refusal = REFUSALS[status];
  const canApprove = status !== "approved";

  return (
    <div className="cluster" role="group" aria-label="Operator actions">
      {canApprove && (
        <ActionButton
          variant="primary"
          disabled={!documentsSubmitted}
          action={() => setOperatorStatus(id, { status: "approved" })}
          done={`${name} is approved`}
        >
          Approve
        </ActionButton>
      )}
      {refusal && (
        <DialogButton
          variant="danger"
          dialog={(close) => <RefusalDialog operator={operator} {...refusal} onClose={close} />}
        >
          {refusal.verb}
        </DialogButton>
      )}
      {canApprove && !documentsSubmitted && (
        <span className="muted">Approval needs their four documents.</span>
      )}
    </div>
  );
}

function RefusalDialog({ operator, status, verb, lead, onClose }) {
  return (
    <FormDialog
      title={`${verb} ${operator.name}`}
      lead={operator.activeJobId ? `${lead} The job that they are on is taken back.` : lead}
      submitLabel={`${verb} them`}
      variant="danger"
      done={`${operator.name} is ${status}`}
      initial={{ status, reason: "" }}
      check={(values) => checkForm(operatorStatusSchema, values)}
      onSubmit={(change) => setOperatorStatus(operator.id, change)}
      onClose={onClose}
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
        </>
      )}
    </FormDialog>
  );
}
