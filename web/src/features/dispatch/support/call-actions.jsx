import { checkForm } from "@recovery/common/schemas/fields";
import { CALL_OUTCOME_LABELS, callOutcome, supportCallChangeSchema } from "@recovery/common/schemas/support";

import { ChoiceField, TextField } from "@/components/ui/field";
import { Pill } from "@/components/ui/pill";

import { ActionButton, DialogButton } from "../components/buttons";
import { FormDialog } from "../forms/dialogs";
import { changeCall } from "../queries/support";
import { useSessionStore } from "../state/session-store";
import { useWaitingCalls } from "./waiting-calls";

const OUTCOMES = Object.entries(CALL_OUTCOME_LABELS).map(([value, label]) => ({ value, label }));

const callBackClosingSchema = supportCallChangeSchema
  .extend({ outcome: callOutcome })
  .refine(({ outcome, note }) => outcome !== "spoke" || note, {
    path: ["note"],
    error: "Say what was agreed, for the next shift.",
  });

export function CallActions({ call }) {
  const staffId = useSessionStore((session) => session.staff?.id);
  if (call.status === "closed") return null;
  const isOpen = call.status === "open";
  const isMine = !isOpen && call.claimedBy?.id === staffId;

  return (
    <div className="call-actions cluster">
      {isOpen ? (
        <ActionButton variant="primary" action={() => changeCall(call.id, { status: "claimed" })}>
          Claim
        </ActionButton>
      ) : (
        <Pill tone="info">Claimed by {isMine ? "you" : (call.claimedBy?.email ?? "a former colleague")}</Pill>
      )}
      {isMine && (
        <ActionButton variant="quiet" action={() => changeCall(call.id, { status: "open" })}>
          Put back
        </ActionButton>
      )}
      {(isOpen || isMine || !call.claimedBy) && (
        <DialogButton dialog={(close) => <CloseCallDialog call={call} onClose={close} />}>Close</DialogButton>
      )}
    </div>
  );
}

function CloseCallDialog({ call, onClose }) {
  const isCallBack = call.kind === "callback";
  const earlierTries = useWaitingCalls().find(({ id }) => id === call.id)?.earlierTries ?? [];

  async function close(change) {
    // These go first, or the next of them would ring in its place.
    await Promise.all(earlierTries.map(({ id }) => changeCall(id, change)));
    await changeCall(call.id, change);
  }

  return (
    <FormDialog
      title={`Close the ${isCallBack ? "call back for" : "call from"} ${call.operator.name}`}
      submitLabel="Close request"
      done="Closed"
      initial={{ status: "closed", outcome: "", note: "" }}
      check={(values) => checkForm(isCallBack ? callBackClosingSchema : supportCallChangeSchema, values)}
      onSubmit={close}
      onClose={onClose}
    >
      {(form) => (
        <>
          {isCallBack && (
            <ChoiceField
              label="How it ended"
              hint="Their phone shows this."
              options={OUTCOMES}
              {...form.field("outcome")}
            />
          )}
          <TextField label="Note" multiline rows={3} hint="Only staff see this." {...form.field("note")} />
        </>
      )}
    </FormDialog>
  );
}
