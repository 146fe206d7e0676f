import { currentEta, formatEta } from "@recovery/common/rules/eta";
import { SECOND } from "@recovery/common/rules/time-spans";
import { formatUkTime } from "@recovery/common/rules/uk-time";
import { etaSchema } from "@recovery/common/schemas/tracking";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import * as z from "zod";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { MinuteChoices } from "@/components/minute-choices";
import { Sheet } from "@/components/sheet";
import { Type } from "@/components/type";
import { leadingWords, space } from "@/design/theme";
import { useNow } from "@/hooks/use-now";
import { FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { giveEta } from "@/state/job/job-actions";
import { useJobWrite } from "@/state/job/use-job-write";

const typedMinutesSchema = z.object({ minutes: z.string().transform(Number).pipe(etaSchema.shape.minutes) });

/** The time that the customer and dispatch also see, and the operator's say in it. */
export function ArrivalCard({ job }) {
  const eta = currentEta(job.eta, useNow(10 * SECOND));
  const { run } = useJobWrite();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <Card role="group" aria-label="Arrival time" style={styles.card}>
      <View style={styles.top}>
        <View aria-live="polite" style={leadingWords}>
          <Type variant="heading">{eta ? `Arrives ${formatEta(eta)}` : "How long will you be?"}</Type>
          {job.arriveAt && job.status !== "loaded" ? (
            <Type variant="label" tone="info">
              Arrive at {formatUkTime(job.arriveAt)}, as quoted
            </Type>
          ) : null}
          <Type variant="small" tone={job.isEtaUnsent ? "warning" : "muted"}>
            {job.isEtaUnsent ? "Not sent to the customer yet" : "Tell the customer, in minutes:"}
          </Type>
        </View>
        <Button
          variant="quiet"
          label="Other"
          accessibilityLabel="Other arrival time"
          onPress={() => setIsTyping(true)}
        />
      </View>
      <MinuteChoices name="Arriving in" onChoose={(minutes) => run(() => giveEta(minutes))} />
      {isTyping ? <OtherTimeSheet onClose={() => setIsTyping(false)} /> : null}
    </Card>
  );
}

function OtherTimeSheet({ onClose }) {
  const form = useSchemaForm({
    schema: typedMinutesSchema,
    defaultValues: { minutes: "" },
    onSubmit: ({ minutes }) => giveEta(minutes).then(onClose),
  });
  return (
    <Sheet visible title="Your arrival time" onClose={onClose}>
      <FormField
        form={form}
        name="minutes"
        label="Minutes from now"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Set arrival time" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
});
