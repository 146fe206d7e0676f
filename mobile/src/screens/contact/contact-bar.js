import { stepText } from "@recovery/common/rules/operator-texts";
import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import Warehouse from "lucide-react-native/icons/warehouse";
import { StyleSheet, View } from "react-native";

import { SquareButton } from "@/components/square-button";
import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";
import { space } from "@/design/theme";
import { useSingleTap } from "@/hooks/use-single-tap";
import { callCustomer, callDestination, textCustomer } from "@/state/job-contacts";
import { useSessionStore } from "@/state/session-store";

import { NoAnswerStrip } from "./no-answer-strip";
import { QuickMessages } from "./quick-messages";

function describeLine({ customerPhone, customerPhoneTextable }) {
  const { display, international } = describePhoneNumber(customerPhone);
  if (customerPhoneTextable) return international ? `International number: ${display}` : null;
  return `${international ? "International landline" : "Landline"}, so no texts: ${display}`;
}

/**
 * Call and Text beside the next step, which is passed as children. `lead` is a wide button for the row
 * above. Whatever comes and goes stands higher still, so that neither row ever moves.
 */
export function ContactBar({ job, lead, children }) {
  const operator = useSessionStore((state) => state.operator);
  const parties = { job, operator };
  const call = useSingleTap(() => callCustomer(job));
  const text = useSingleTap(() => textCustomer(job, stepText(parties)));
  const callGarage = useSingleTap(() => callDestination(job));
  const lineNote = describeLine(job);
  const whyNoText = job.customerPhoneTextable ? null : lineNote;
  const canCallGarage = job.status === "loaded" && Boolean(job.destPhone);
  const hasUpperRow = useIsTextLarge() || Boolean(lead) || canCallGarage;
  const quickMessages = <QuickMessages parties={parties} disabledReason={whyNoText} />;

  return (
    <View style={styles.bar}>
      <NoAnswerStrip parties={parties} />
      {lineNote ? (
        <Type variant="label" tone="warning" maxFontSizeMultiplier={1.5}>
          {lineNote}
        </Type>
      ) : null}
      {hasUpperRow ? (
        <View style={styles.row}>
          {lead ? <View style={styles.wide}>{lead}</View> : null}
          {canCallGarage ? (
            <SquareButton
              icon={Warehouse}
              label="Call garage"
              accessibilityLabel="Call garage or yard"
              onPress={callGarage}
              style={lead ? styles.garage : styles.wide}
            />
          ) : null}
          {quickMessages}
        </View>
      ) : null}
      <View style={styles.row}>
        <SquareButton icon={Phone} label="Call" accessibilityLabel="Call customer" onPress={call} />
        <SquareButton
          icon={MessageSquareText}
          label="Text"
          accessibilityLabel="Text customer"
          disabledReason={whyNoText}
          onPress={text}
        />
        {hasUpperRow ? null : quickMessages}
        <View style={styles.wide}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "flex-end", justifyContent: "flex-end", gap: space.xs },
  wide: { flex: 1 },
  garage: { paddingHorizontal: space.xs },
});
