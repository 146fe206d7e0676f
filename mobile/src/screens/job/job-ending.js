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
import { radii, space, textScaleFor, tones } from "@/design/theme";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { StepButton } from "@/screens/job/step-button";
import { dismissEnding } from "@/state/job/job-actions";
import { useHasUnsentStep, useQueue } from "@/state/queue/use-queue";

const SECONDS_TO_READ = 10;
const AMOUNT_SIZE = 52;

const TONE_ICONS = { good: CircleCheckBig, danger: CircleX, warning: Undo2 };

const LATE_DELIVERY = {
  tone: "warning",
  text: "Your Delivered arrived after this. Dispatch has it, and will check your pay.",
};

function handBackNews({ endedBy }, isUnsent) {
  if (endedBy === "dispatch" || !isUnsent) {
    return { tone: "soft", text: "It will go to another driver. There is nothing more for you to do." };
  }
  return {
    tone: "warning",
    text: "Dispatch doesn't know yet. If you have no data signal, call support so that the customer isn't left waiting.",
  };
}

/** How the job ended. With `hasMore`, another job or a vehicle on the truck comes next, and not Home. */
export function JobEnding({ ending, hasMore }) {
  const { jobId, outcome, endedBy, endReason } = ending;
  const { title, tone } = describeEnding(ending);
  const Icon = TONE_ICONS[tone];
  const isUnsent = useHasUnsentStep(jobId);
  const lateDelivery = useQueue().setAside.find((entry) => entry.wasTooLate && entry.jobId === jobId);
  const news = lateDelivery ? LATE_DELIVERY : outcome === "handedBack" && handBackNews(ending, isUnsent);
  return (
    <ScreenFrame
      title={`Job ${ending.reference}`}
      footer={<StepButton label={hasMore ? "Continue" : "Back to Home"} onPress={dismissEnding} />}
    >
      <View role="alert" style={styles.outcome}>
        <View style={[styles.halo, { backgroundColor: tones[tone].wash }]}>
          <Icon color={tones[tone].ink} size={44} />
        </View>
        <Type role="heading" aria-level={2} variant="title" style={styles.centred}>
          {title}
        </Type>
        {outcome === "delivered" ? (
          <Earnings pence={ending.earningsPence} isUnsent={isUnsent && endedBy !== "dispatch"} />
        ) : null}
        {outcome !== "delivered" && endedBy === "dispatch" && endReason ? (
          <Type tone="soft" style={styles.centred}>
            {endReason}
          </Type>
        ) : null}
        {news ? (
          <Type tone={news.tone} style={styles.centred}>
            {news.text}
          </Type>
        ) : null}
      </View>
      {outcome === "cancelled" && !lateDelivery && !hasMore ? <HomeCountdown /> : null}
    </ScreenFrame>
  );
}

function Earnings({ pence, isUnsent }) {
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
        {isUnsent ? "Saved on this phone, and sent as soon as there is a signal." : "Added to your earnings."}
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
});
