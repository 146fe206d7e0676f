import { useState } from "react";

import { DialogButton } from "../components/buttons";
import { queryClient } from "../queries/desk-api";
import { jobQuery } from "../queries/jobs";

/**
 * Shown while `when(job)`. Opens `Dialog` on the job as it stands, with props to pass on to its `FormDialog`.
 * The dialog takes up a later state of the job only together with the refusal that says what has changed.
 */
export function JobDialogButton({ job, Dialog, when, label, ...buttonProps }) {
  if (!when(job)) return null;
  const dialog = (close) => <BoundDialog opened={job} Dialog={Dialog} when={when} onClose={close} />;
  return (
    <DialogButton dialog={dialog} {...buttonProps}>
      {label}
    </DialogButton>
  );
}

function BoundDialog({ opened, Dialog, when, onClose }) {
  const [job, setJob] = useState(opened);
  const [whyNot, setWhyNot] = useState(null);

  async function showLatest() {
    const latest = await queryClient.fetchQuery(jobQuery(job.id));
    if (when(latest)) setJob(latest);
    else setWhyNot("This no longer applies to the job. Go back to see it as it is now.");
  }

  return <Dialog job={job} version={job.version} whyNot={whyNot} onChanged={showLatest} onClose={onClose} />;
}
