import { formatPounds } from "@recovery/common/rules/money";
import { timelineRows } from "@recovery/common/rules/timeline";
import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { useLocalSearchParams } from "expo-router";

import { Card } from "@/components/card";
import { DetailRow } from "@/components/detail-row";
import { NumberPlate } from "@/components/number-plate";
import { StateView } from "@/components/state-view";
import { Timeline } from "@/components/timeline";
import { JobPhotoGrid } from "@/screens/camera/job-photo-grid";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { describeTrip } from "@/screens/offer/offer-facts";
import { usePastJob } from "@/state/queries/history";

import { OutcomePill } from "./outcome-pill";

export function PastJobScreen() {
  const { id, assignmentId } = useLocalSearchParams();
  const { data: job, error, isPending, refetch } = usePastJob(id, assignmentId);
  return (
    <ScreenFrame back title="Past job" subtitle={job?.reference}>
      {job?.outcome ? (
        <JobRecord job={job} />
      ) : (
        <StateView
          loading={isPending}
          error={error}
          onRetry={refetch}
          title="This job is live again"
          message="You'll find it on Home. Its record comes back here when it ends."
        />
      )}
    </ScreenFrame>
  );
}

function JobRecord({ job }) {
  return (
    <>
      <Card strong title={`${job.make} ${job.model}`}>
        <DetailRow label="Outcome">
          <OutcomePill job={job} />
        </DetailRow>
        <DetailRow label="Earned" value={job.owedPence ? formatPounds(job.owedPence) : "Nothing"} />
        <DetailRow label="Ended" value={formatUkDateTime(job.endedAt)} />
        {job.endReason ? <DetailRow label="Reason" value={job.endReason} /> : null}
        {job.dropOff ? <DetailRow label="Drop-off" value={job.dropOff} /> : null}
      </Card>
      {job.payLines.length ? (
        <Card title="Pay">
          {job.earningsPence ? <DetailRow label="The job" value={formatPounds(job.earningsPence)} /> : null}
          {job.payLines.map(({ id, reason, amountPence }) => (
            <DetailRow key={id} label={reason} value={formatPounds(amountPence)} />
          ))}
        </Card>
      ) : null}
      <Card title="Vehicle and trip">
        <DetailRow label="Registration">
          <NumberPlate registration={job.registration} />
        </DetailRow>
        <DetailRow label="Colour" value={job.colour} />
        <DetailRow label="Condition" value={job.condition} />
        <DetailRow label="Destination" value={job.destTown} />
        <DetailRow label="Trip" value={describeTrip(job)} />
      </Card>
      {job.photos.length ? (
        <Card title="Your photos">
          <JobPhotoGrid photos={job.photos} />
        </Card>
      ) : null}
      <Card title="Timeline">
        <Timeline rows={timelineRows(job)} />
      </Card>
    </>
  );
}
