import { describeVehicleElsewhere } from "@recovery/common/rules/custody";
import { statusLabel } from "@recovery/common/rules/job-statuses";
import { router } from "expo-router";
import Truck from "lucide-react-native/icons/truck";

import { Banner } from "@/components/banner";
import { useActiveJob, useUnreadNotes } from "@/state/work/active-job";

const OPEN_JOB = { label: "Open job", variant: "primary", onPress: () => router.push("/job") };

/** Leads from another screen back to the job, or to a vehicle that is still on the truck. */
export function CurrentJobBanner() {
  const { job, ending, custody, notices } = useActiveJob();
  const [note] = useUnreadNotes(job ?? ending);
  if (!job && !ending) return null;
  const news =
    (job?.vehicleElsewhere && describeVehicleElsewhere(job.vehicleElsewhere)) ||
    notices.at(-1)?.message ||
    (note && "Note from dispatch") ||
    (custody.length > 0 && `${custody[0].registration ?? "A vehicle"} is still on your truck`);
  return (
    <Banner
      tone={news ? "warning" : "info"}
      icon={Truck}
      title={job ? `${job.make} ${job.model}` : `Job ${ending.reference}`}
      message={news || (job ? `Your job: ${statusLabel(job.status)}` : "See how it ended")}
      action={OPEN_JOB}
    />
  );
}
