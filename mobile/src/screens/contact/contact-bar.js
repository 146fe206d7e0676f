import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import { StyleSheet, View } from "react-native";

import { SquareButton } from "@/components/square-button";
import { useIsTextLarge } from "@/design/large-text";
import { space } from "@/design/theme";

import { GarageButton, LineNote } from "./contact-extras";
import { QuickMessages } from "./quick-messages";
import { useContacts } from "./use-contacts";

/**
 * Call and Text beside the next step, which is passed as children. `lead` is a wide button for the row
 * above. Whatever comes and goes stands higher still, so that neither row ever moves. In large text the
 * next step has a row to itself, and the screen shows the rest with `ContactExtras`.
 */
export function ContactBar({ job, lead, children }) {
  const contacts = useContacts(job);
  const { callGarage, whyNoText } = contacts;

  if (useIsTextLarge()) {
    return (
      <View style={styles.bar}>
        <View style={styles.row}>
          <CallAndText {...contacts} style={styles.growing} />
          {lead ? <View style={styles.growing}>{lead}</View> : null}
        </View>
        {children}
      </View>
    );
  }

  const hasUpperRow = Boolean(lead || callGarage);
  const quickMessages = <QuickMessages job={job} disabledReason={whyNoText} />;
  return (
    <View style={styles.bar}>
      <LineNote {...contacts} />
      {hasUpperRow ? (
        <View style={styles.row}>
          {lead ? <View style={styles.wide}>{lead}</View> : null}
          {callGarage ? (
            <GarageButton onPress={callGarage} style={lead ? styles.garage : styles.wide} />
          ) : null}
          {quickMessages}
        </View>
      ) : null}
      <View style={styles.row}>
        <CallAndText {...contacts} />
        {hasUpperRow ? null : quickMessages}
        <View style={styles.wide}>{children}</View>
      </View>
    </View>
  );
}

function CallAndText({ call, text, whyNoText, style }) {
  return (
    <>
      <SquareButton
        icon={Phone}
        label="Call"
        accessibilityLabel="Call customer"
        onPress={call}
        style={style}
      />
      <SquareButton
        icon={MessageSquareText}
        label="Text"
        accessibilityLabel="Text customer"
        disabledReason={whyNoText}
        onPress={text}
        style={style}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "flex-end", justifyContent: "flex-end", gap: space.xs },
  wide: { flex: 1 },
  growing: { flexGrow: 1 },
  garage: { paddingHorizontal: space.xs },
});
