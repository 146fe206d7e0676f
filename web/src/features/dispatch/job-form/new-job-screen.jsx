import { pickupOf } from "@recovery/common/rules/job-steps";
import { useLocation } from "wouter";

import { Button } from "@/components/ui/button";
import { ChoiceField } from "@/components/ui/field";
import { serverNow } from "@/services/http";

import { DialogButton } from "../components/buttons";
import { flashToast } from "../components/toast";
import { ConfirmDialog } from "../forms/dialogs";
import { ExpiryField, PayField } from "../forms/fields";
import { doubtPay, doubtRoadMiles } from "../forms/unlikely-figures";
import { useDeskForm } from "../forms/use-desk-form";
import { OfferReach } from "../jobs/offer-reach";
import { Screen } from "../layout/screen";
import { randomKey } from "../queries/desk-api";
import { createJob } from "../queries/jobs";
import { FormPart, JobForm } from "./job-form";
import { BLANK_JOB, checkNewJob, isBookedAs } from "./job-values";

const TYPES = [
  { value: "fixed", label: "Fixed price" },
  { value: "quote", label: "Ask for quotes" },
];

export function NewJobScreen() {
  const [, navigate] = useLocation();
  const form = useDeskForm({
    draftKey: "new-job",
    initial: BLANK_JOB,
    check: (values) => checkNewJob(values, serverNow()),
    doubts: (fields) => [doubtPay(fields.earningsPence), doubtRoadMiles(fields)],
    onSubmit: async (fields) => {
      // Kept with the draft, so that trying again after a lost reply, or a reload, books nothing twice.
      const bookingKey = form.values.bookingKey ?? randomKey();
      form.set({ bookingKey });
      const job = await createJob(fields, bookingKey);
      if (form.values.bookingKey && !isBookedAs(job, fields)) {
        form.set({ bookingKey: undefined });
        throw new Error(
          `Your earlier try did book job ${job.reference}, without your changes since. Edit it from Jobs, or press Create job to book a second one.`,
        );
      }
      flashToast(`Job ${job.reference} is on offer`);
      navigate(`/jobs?job=${job.id}`);
    },
  });
  const { type } = form.values;

  const confirmClearing = (close) => (
    <ConfirmDialog title="Clear this job?" confirmLabel="Clear it" onConfirm={form.reset} onClose={close}>
      Everything typed into it will be lost.
    </ConfirmDialog>
  );

  return (
    <Screen title="New job" lead="What you type is kept if you look at something else.">
      <JobForm
        form={form}
        canLocate
        buttons={
          <>
            {form.isChanged && <DialogButton dialog={confirmClearing}>Clear</DialogButton>}
            <Button type="submit" variant="primary" busy={form.busy}>
              Create job
            </Button>
          </>
        }
      >
        <FormPart title="Offer">
          <ChoiceField label="Price" span="two" options={TYPES} {...form.field("type")} />
          {type === "fixed" && <PayField form={form} />}
          <ExpiryField form={form} type={type} />
          <OfferReach pickup={pickupOf(form.values)} />
        </FormPart>
      </JobForm>
    </Screen>
  );
}
