import { operatorStatusSchema } from "@recovery/common/schemas/accounts";
import { checkForm } from "@recovery/common/schemas/fields";

import { ActionButton } from "../components/action-button";
import { DialogButton } from "../components/dialog-button";
import { FormDialog } from "../forms/form-dialog";
import { ReasonField } from "../forms/reason-field";
import { setOperatorStatus } from "../queries/operators";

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
      {(form) => <ReasonField form={form} />}
    </FormDialog>
  );
}
