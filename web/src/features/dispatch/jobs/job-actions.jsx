import { isActiveStatus, isFinished } from "@recovery/common/rules/job-steps";
import {
  BadgePoundSterling,
  Check,
  CircleX,
  MessageSquare,
  Pencil,
  Printer,
  RefreshCw,
  Undo2,
  UserRoundCheck,
} from "lucide-react";

import { LinkButton } from "../components/buttons";
import { NoteDialog } from "./dispatch-notes";
import { JobDialogButton } from "./job-dialog-button";
import {
  CancelDialog,
  MarkDeliveredDialog,
  OfferAgainDialog,
  RaisePayDialog,
  TakeBackDialog,
} from "./job-dialogs";
import { canChangePay, isStranded } from "./job-status";
import { ReassignDialog } from "./reassign-dialog";

const hasTruck = (job) => isActiveStatus(job.status);
const isUnfinished = (job) => !isFinished(job);

const ACTIONS = [
  { label: "Offer again", icon: RefreshCw, variant: "primary", Dialog: OfferAgainDialog, when: isStranded },
  { label: "Raise the pay", icon: BadgePoundSterling, Dialog: RaisePayDialog, when: canChangePay },
  {
    label: "Assign",
    icon: UserRoundCheck,
    Dialog: ReassignDialog,
    when: (job) => isUnfinished(job) && !hasTruck(job),
  },
  {
    label: "Send a note",
    icon: MessageSquare,
    Dialog: NoteDialog,
    when: (job) => hasTruck(job) || Boolean(job.custody),
  },
  { label: "Reassign", icon: UserRoundCheck, Dialog: ReassignDialog, when: hasTruck },
  { label: "Take back", icon: Undo2, Dialog: TakeBackDialog, when: hasTruck },
  {
    label: "Mark delivered",
    icon: Check,
    Dialog: MarkDeliveredDialog,
    when: (job) => hasTruck(job) && !job.deliveryClaim,
  },
];

export function JobActions({ job }) {
  return (
    <div className="job-actions" role="group" aria-label="Job actions">
      {ACTIONS.map((action) => (
        <JobDialogButton key={action.label} job={job} {...action} />
      ))}
      {isUnfinished(job) && (
        <LinkButton href={`/jobs/${job.id}/edit`} icon={Pencil}>
          Edit
        </LinkButton>
      )}
      <LinkButton href={`/jobs/${job.id}/record`} icon={Printer}>
        Print record
      </LinkButton>
      <JobDialogButton
        job={job}
        label="Cancel job"
        icon={CircleX}
        variant="danger"
        Dialog={CancelDialog}
        when={isUnfinished}
      />
    </div>
  );
}
