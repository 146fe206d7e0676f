import { QUICK_MESSAGES, quickText } from "@recovery/common/rules/operator-texts";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { MinuteChoices } from "@/components/minute-choices";
import { Sheet } from "@/components/sheet";
import { SquareButton } from "@/components/square-button";
import { Type } from "@/components/type";
import { space, tapHeights } from "@/design/theme";
import { DOUBLE_TAP_MILLIS, useSingleTap } from "@/hooks/use-single-tap";
import { hasEta } from "@/state/job/job-actions";
import { textCustomer, textNewTime } from "@/state/job/job-contacts";
import { useCallStore } from "@/state/support/call-store";

function MessageSheet({ job, onClose }) {
  const [isChosen, setChosen] = useState(false);
  // iOS presents one sheet at a time, so this one stands aside while the message is shown to copy.
  const isUnopened = useCallStore((state) => Boolean(state.unopened));
  const choose = useSingleTap((send) => {
    send();
    setChosen(true);
  });
  const sendNewTime = (minutes) => choose(() => textNewTime(job, minutes));
  const sendQuickText = (kind) => choose(() => textCustomer(job, (parties) => quickText(kind, parties)));

  // Closing at once would let the second half of a double tap fall on the next-step button beneath.
  useEffect(() => {
    if (!isChosen) return;
    const closing = setTimeout(onClose, DOUBLE_TAP_MILLIS);
    return () => clearTimeout(closing);
  }, [isChosen, onClose]);

  return (
    <Sheet visible={!isUnopened} title="Quick messages" onClose={onClose}>
      {hasEta(job) ? (
        <View style={styles.choices}>
          <Type variant="label" tone="soft">
            Running late. Minutes from now:
          </Type>
          <MinuteChoices name="Running late, there in" onChoose={sendNewTime} />
        </View>
      ) : null}
      <View style={styles.choices}>
        {Object.entries(QUICK_MESSAGES).map(([kind, { label }]) => (
          <Button
            key={kind}
            variant="secondary"
            label={label}
            onPress={() => sendQuickText(kind)}
            style={styles.choice}
          />
        ))}
      </View>
      <Type variant="small" tone="muted" style={styles.hint}>
        Each opens ready to send, with your name, your truck and the job reference.
      </Type>
    </Sheet>
  );
}

export function QuickMessages({ label = "Quick", job, disabledReason }) {
  const [isOpen, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  return (
    <>
      <SquareButton
        icon={MessagesSquare}
        label={label}
        accessibilityLabel="Quick messages"
        disabledReason={disabledReason}
        onPress={() => setOpen(true)}
      />
      {isOpen ? <MessageSheet job={job} onClose={close} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.xs },
  choice: { minHeight: tapHeights.jobAction },
  hint: { textAlign: "center" },
});
