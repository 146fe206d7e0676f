import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { noteSchema } from "@recovery/common/schemas/dispatch-jobs";
import { checkForm } from "@recovery/common/schemas/fields";

import { TextField } from "@/components/ui/field";
import { Pill } from "@/components/ui/pill";
import { TwoLines } from "@/components/ui/table";

import { ClockTime } from "../components/times";
import { FormDialog } from "../forms/dialogs";
import { actOnJob } from "../queries/jobs";

const TEXT_STATES = { waiting: "Not on the phone: texting it", sent: "Not on the phone: texted" };

export function DispatchNotes({ job }) {
  const nameOf = (id) => job.assignments.findLast(({ operatorId }) => operatorId === id)?.operatorName;
  return (
    <ul className="stack bare-list">
      {job.dispatchNotes.map((note) => (
        <li key={note.id} className="panel cluster" data-align="apart">
          <TwoLines
            detail={
              <>
                Sent to {nameOf(note.operatorId)} at <ClockTime at={note.at} />
              </>
            }
          >
            {note.text}
          </TwoLines>
          <NoteState note={note} />
        </li>
      ))}
    </ul>
  );
}

function NoteState({ note: { acknowledgedAt, receivedAt, textStatus } }) {
  if (acknowledgedAt)
    return (
      <Pill tone="good">
        Acknowledged <ClockTime at={acknowledgedAt} />
      </Pill>
    );
  if (receivedAt)
    return (
      <Pill tone="info">
        Reached the phone <ClockTime at={receivedAt} />
      </Pill>
    );
  if (!textStatus) return <Pill>Not on the phone yet</Pill>;
  return <Pill tone="warning">{TEXT_STATES[textStatus] ?? "Not on the phone or texted: ring them"}</Pill>;
}

export function NoteDialog({ job, ...dialogProps }) {
  const { name } = isActiveStatus(job.status) ? job.operator : job.custody.operator;
  return (
    <FormDialog
      title={`Send a note to ${name}`}
      lead="It alerts their phone and stays on the job. They can only answer Got it."
      submitLabel="Send the note"
      done="Note sent"
      initial={{ text: "" }}
      check={(values) => checkForm(noteSchema, values)}
      onSubmit={(body) => actOnJob(job, "notes", body)}
      {...dialogProps}
    >
      {(form) => <TextField label="Note" {...form.field("text")} />}
    </FormDialog>
  );
}
