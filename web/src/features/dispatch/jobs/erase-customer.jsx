import { isFinished } from "@recovery/common/rules/job-steps";
import { Eraser } from "lucide-react";

import { Fact, FactList } from "@/components/ui/fact-list";

import { FormDialog } from "../forms/dialogs";
import { actOnJob } from "../queries/jobs";
import { JobDialogButton } from "./job-dialog-button";

const canErase = (job) => isFinished(job) && !job.erasedAt;

export function EraseCustomerButton({ job }) {
  return (
    canErase(job) && (
      <div>
        <JobDialogButton
          job={job}
          label="Erase customer"
          icon={Eraser}
          Dialog={EraseDialog}
          when={canErase}
        />
      </div>
    )
  );
}

function EraseDialog({ job, ...dialogProps }) {
  return (
    <FormDialog
      title={`Erase ${job.customerName} from job ${job.reference}`}
      lead="Their tracking link stops working. This can't be undone."
      submitLabel="Erase the customer"
      variant="danger"
      done="Customer erased"
      initial={{}}
      check={() => ({ data: {} })}
      onSubmit={(body) => actOnJob(job, "erase-customer", body)}
      {...dialogProps}
    >
      {() => (
        <FactList>
          <Fact label="Erased" wide>
            Names, phone numbers, addresses and exact pins, and the words of every text, note and report.
          </Fact>
          <Fact label="Kept" wide>
            The vehicle and its registration, the photos, the towns and rough areas, the operators, the times,
            and the pay with its lines.
          </Fact>
          <Fact label="Not touched" wide>
            Their other jobs, and any backups or printed records. To find the jobs, search for their number
            first.
          </Fact>
        </FactList>
      )}
    </FormDialog>
  );
}
