import { describeEnding } from "@recovery/common/rules/job-statuses";
import { dropOffSchema } from "@recovery/common/schemas/operator-jobs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { NumberPlate } from "@/components/number-plate";
import { Sheet } from "@/components/sheet";
import { Type } from "@/components/type";
import { colours, space } from "@/design/theme";
import { ContactBar } from "@/screens/contact/contact-bar";
import { ContactExtras } from "@/screens/contact/contact-extras";
import { NoAnswerStrip } from "@/screens/contact/no-answer-strip";
import { FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { ReadNotesCard, UnreadNote } from "@/screens/job/dispatch-notes";
import { StepButton } from "@/screens/job/step-button";
import { CallBackNotice } from "@/screens/support/call-back";
import { dropOffVehicle } from "@/state/job/job-actions";
import { tapPosition } from "@/state/job/job-writes";
import { useJobWrite } from "@/state/job/use-job-write";
import { useLiveFix } from "@/state/location/tracking";
import { useHasUnsentStep } from "@/state/queue/use-queue";
import { useUnreadNotes } from "@/state/work/active-job";

const placeSchema = dropOffSchema.pick({ place: true });

function instructionFor({ nextTruck, dropOff }) {
  if (nextTruck) return ["Another truck is coming for it", `${nextTruck.name}, in ${nextTruck.truckPlate}`];
  return dropOff ? ["Leave the vehicle at", dropOff] : ["What to do", "Call support to agree where it goes."];
}

/** A vehicle from a job that has ended, until it is off the truck. `children` lead to any other work. */
export function HeldVehicle({ vehicle, children }) {
  const { jobId, reference, make, model, registration, endedBy, endReason, customerPhone } = vehicle;
  const job = { ...vehicle, id: jobId };
  const [note] = useUnreadNotes(job);
  const isUnsent = useHasUnsentStep(jobId);
  const [lead, instruction] = instructionFor(vehicle);
  const droppedOff = <DroppedOffButton job={job} />;
  return (
    <ScreenFrame
      back
      title={`Job ${reference}`}
      footer={customerPhone ? <ContactBar job={job}>{droppedOff}</ContactBar> : droppedOff}
    >
      {note ? <UnreadNote key={note.id} job={job} note={note} /> : <NoAnswerStrip job={job} />}
      <CallBackNotice />
      <View role="alert" style={styles.news}>
        <Type role="heading" aria-level={2} variant="title">
          {describeEnding(vehicle).title}
        </Type>
        {endedBy === "dispatch" && endReason ? <Type tone="soft">{endReason}</Type> : null}
        <Card strong style={styles.vehicle}>
          <Type variant="heading" tone="warning">
            The vehicle is still on your truck
          </Type>
          {registration ? (
            <View style={styles.identity}>
              <NumberPlate registration={registration} />
              <Type variant="strong">
                {make} {model}
              </Type>
            </View>
          ) : null}
          <View>
            <Type variant="small" tone="muted">
              {lead}
            </Type>
            <Type selectable variant="heading">
              {instruction}
            </Type>
          </View>
        </Card>
        {isUnsent ? (
          <Type tone="warning">Dispatch doesn't know yet. If you have no data signal, call support.</Type>
        ) : null}
      </View>
      <ReadNotesCard job={job} />
      {children}
      {customerPhone ? (
        <>
          <Type variant="small" tone="soft">
            You keep the customer's number until the vehicle is off your truck.
          </Type>
          <ContactExtras job={job} />
        </>
      ) : null}
    </ScreenFrame>
  );
}

function DroppedOffButton({ job }) {
  const { busy, run } = useJobWrite();
  const [isAsking, setIsAsking] = useState(false);
  // Tracking ended with the job, and the next truck is sent to this fix.
  useLiveFix();

  function press() {
    if (tapPosition()) return run(() => dropOffVehicle(job));
    return job.dropOff ? run(() => dropOffVehicle(job, job.dropOff)) : setIsAsking(true);
  }

  return (
    <>
      <StepButton label="Dropped off" busy={busy} onPress={press} />
      {isAsking ? <WhereSheet job={job} onClose={() => setIsAsking(false)} /> : null}
    </>
  );
}

function WhereSheet({ job, onClose }) {
  const form = useSchemaForm({
    schema: placeSchema,
    defaultValues: { place: "" },
    onSubmit: ({ place }) => dropOffVehicle(job, place),
  });
  return (
    <Sheet visible title="Where did you leave it?" onClose={onClose}>
      <FormField
        form={form}
        name="place"
        label="Place"
        hint="Your phone has no good position, so dispatch has only your words to find the vehicle by."
      />
      <SubmitButton form={form} label="Confirm drop-off" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  news: { gap: space.xs },
  vehicle: { gap: space.sm, borderColor: colours.warning },
  identity: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
});
