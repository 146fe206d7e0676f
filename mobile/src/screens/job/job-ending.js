import { describeEnding } from "@recovery/common/rules/job-statuses";
import { formatPounds } from "@recovery/common/rules/money";
import { SECOND } from "@recovery/common/rules/time-spans";
import { useIsFocused } from "expo-router";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import CircleX from "lucide-react-native/icons/circle-x";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { Type } from "@/components/type";
import { colours, radii, space, textScaleFor, tones } from "@/design/theme";
import { ContactBar } from "@/screens/contact/contact-bar";
import { ContactExtras, UnpinnedNoAnswer } from "@/screens/contact/contact-extras";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { StepButton } from "@/screens/job/step-button";
import { dismissEnding } from "@/state/job/job-actions";
import { useQueue } from "@/state/queue/use-queue";

const SECONDS_TO_READ = 10;
const AMOUNT_SIZE = 52;

const TONE_ICONS = { good: CircleCheckBig, danger: CircleX, warning: Undo2 };

/** How the job ended. With the vehicle still on the truck, it stays until the operator says that it is off. */
export function JobEnding({ ending }) {
  const { outcome, endedBy, endReason, vehicleOnTruck, contact } = ending;
  const { title, tone } = describeEnding(ending);
  const Icon = TONE_ICONS[tone];
  const leave = (
    <StepButton label={vehicleOnTruck ? "Dropped off" : "Back to Home"} onPress={dismissEnding} />
  );
  const contactJob = contact && { id: ending.jobId, reference: ending.reference, ...contact };
  return (
    <ScreenFrame
      title={`Job ${ending.reference}`}
      footer={contactJob ? <ContactBar job={contactJob}>{leave}</ContactBar> : leave}
    >
      <View role="alert" style={styles.outcome}>
        <View style={[styles.halo, { backgroundColor: tones[tone].wash }]}>
          <Icon color={tones[tone].ink} size={44} />
        </View>
        <Type role="heading" aria-level={2} variant="title" style={styles.centred}>
          {title}
        </Type>
        {outcome === "delivered" ? <Earnings pence={ending.earningsPence} /> : null}
        {outcome !== "delivered" && endedBy === "dispatch" && endReason ? (
          <Type tone="soft" style={styles.centred}>
            {endReason}
          </Type>
        ) : null}
        {outcome === "handedBack" ? <HandBackNews {...ending} /> : null}
        {vehicleOnTruck ? <DropOff dropOff={ending.dropOff} /> : null}
      </View>
      {outcome === "cancelled" && !vehicleOnTruck ? <HomeCountdown /> : null}
      {contactJob ? <UnpinnedNoAnswer job={contactJob} /> : null}
      {contactJob ? <ContactExtras job={contactJob} /> : null}
    </ScreenFrame>
  );
}

function Earnings({ pence }) {
  const { waitingWrites } = useQueue();
  return (
    <Card strong style={styles.earnings}>
      <Type variant="label" tone="soft">
        You earned
      </Type>
      <Type
        variant="title"
        tone="good"
        maxFontSizeMultiplier={textScaleFor(AMOUNT_SIZE)}
        style={styles.amount}
      >
        {formatPounds(pence)}
      </Type>
      <Type variant="small" tone="muted" style={styles.centred}>
        {waitingWrites
          ? "Saved on this phone, and sent as soon as there is a signal."
          : "Added to your earnings."}
      </Type>
    </Card>
  );
}

function HandBackNews({ endedBy, vehicleOnTruck }) {
  const { waitingWrites } = useQueue();
  const isUnsent = endedBy !== "dispatch" && waitingWrites > 0;
  if (vehicleOnTruck && !isUnsent) return null;
  return (
    <Type tone={isUnsent ? "warning" : "soft"} style={styles.centred}>
      {isUnsent
        ? "Dispatch doesn't know yet. If you have no data signal, call support so that the customer isn't left waiting."
        : "It will go to another driver. There is nothing more for you to do."}
    </Type>
  );
}

function DropOff({ dropOff }) {
  return (
    <Card strong style={styles.dropOff}>
      <Type variant="label" tone="warning">
        {dropOff ? "Leave the vehicle at" : "The vehicle is still on your truck"}
      </Type>
      <Type selectable variant="heading">
        {dropOff ?? "Call support to agree where it goes."}
      </Type>
      <Type variant="small" tone="soft">
        You keep the customer's number until you tap Dropped off.
      </Type>
    </Card>
  );
}

/** Counts only while it can be seen, so that a cancellation is still there on coming back from Waze. */
function HomeCountdown() {
  const [secondsLeft, setSecondsLeft] = useState(SECONDS_TO_READ);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const count = () =>
      AppState.currentState !== "background" && setSecondsLeft((left) => Math.max(0, left - 1));
    const timer = setInterval(count, SECOND);
    return () => clearInterval(timer);
  }, [isFocused]);

  useEffect(() => {
    if (secondsLeft === 0) dismissEnding();
  }, [secondsLeft]);

  return (
    <Type variant="small" tone="muted" style={styles.centred}>
      Going to Home in {secondsLeft} s
    </Type>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm },
  halo: { padding: space.lg, borderRadius: radii.pill },
  centred: { maxWidth: "100%", textAlign: "center" },
  earnings: { alignSelf: "stretch", alignItems: "center", gap: space.xxs, marginTop: space.xs },
  amount: { fontSize: AMOUNT_SIZE, lineHeight: 60 },
  dropOff: { alignSelf: "stretch", gap: space.xxs, borderColor: colours.warning },
});
