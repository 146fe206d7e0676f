import { describeOffset, metresBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useLocation } from "wouter";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { QueryResult } from "../components/query-result";
import { flashToast } from "../components/toast";
import { doubtRoadMiles } from "../forms/unlikely-figures";
import { useDeskForm } from "../forms/use-desk-form";
import { Screen } from "../layout/screen";
import { PIN_FIELDS } from "../place-box/job-ends";
import { changeJob, jobQuery } from "../queries/jobs";
import { JobForm } from "./job-form";
import { checkJobChange, valuesOfJob } from "./job-values";

export function EditJobScreen({ params: { id } }) {
  const query = useQuery(jobQuery(id));
  const job = query.data;
  return (
    <Screen
      title={job ? `Edit job ${job.reference}` : "Edit job"}
      lead={job?.operator && `Changes reach ${job.operator.name}'s phone at once.`}
    >
      <QueryResult query={query}>{() => <JobEditor job={job} />}</QueryResult>
    </Screen>
  );
}

/** Otherwise the server takes them for the old pin's words, even when they have been typed again. */
function wordsOfMovedPins({ pickupAddress, pickupTown, destAddress, destTown }, changes) {
  return {
    ...("pickupLat" in changes && { pickupAddress, pickupTown }),
    ...("destLat" in changes && { destAddress, destTown }),
  };
}

function JobEditor({ job }) {
  const [, navigate] = useLocation();
  const backToJob = () => navigate(`/jobs?job=${job.id}`);
  const initial = valuesOfJob(job);
  const form = useDeskForm({
    draftKey: `job-${job.id}`,
    initial,
    check: checkJobChange,
    linked: PIN_FIELDS,
    version: job.version,
    doubts: (fields, changes) => [
      ["tripMiles", "pickupLat", "destLat"].some((name) => name in changes) && doubtRoadMiles(fields),
    ],
    onSubmit: async (fields, changes) => {
      // Sending only these keeps what the customer or a colleague has changed in the meantime.
      if (form.isChanged) await changeJob(job.id, { ...wordsOfMovedPins(fields, changes), ...changes });
      flashToast(`Job ${job.reference} saved`);
      backToJob();
    },
  });

  function leave() {
    form.reset();
    backToJob();
  }

  return (
    <JobForm
      form={form}
      warning={<PickupClash job={job} form={form} />}
      buttons={
        <>
          <Button onClick={leave}>{form.isChanged ? "Discard changes" : "Back to the job"}</Button>
          <Button type="submit" variant="primary" busy={form.busy}>
            Save changes
          </Button>
        </>
      }
    />
  );
}

/** A pin typed here would undo a move that the customer or a colleague has made since the form opened. */
function PickupClash({ job, form }) {
  const [opened] = useState(pickupOf(job));
  const pickup = pickupOf(job);
  if (form.busy || !form.values.pickupSource || metresBetween(opened, pickup) === 0) return null;
  return (
    <Notice tone="warning" title={`The pickup has moved ${describeOffset(opened, pickup)} since you began`}>
      Saving replaces it with your pin. Empty the Pickup pin box to keep the move.
    </Notice>
  );
}
