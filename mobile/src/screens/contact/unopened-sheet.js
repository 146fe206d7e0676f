import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { Type } from "@/components/type";
import { colours, radii, space } from "@/design/theme";
import { copyText } from "@/services/clipboard";
import { dismissUnopened, useCallStore } from "@/state/support/call-store";

function CopyButton({ noun, text, lastCopy, onCopy }) {
  const copied = lastCopy?.noun === noun ? lastCopy.copied : null;
  const label = copied === false ? `Couldn't copy the ${noun}` : `${copied ? "Copied" : "Copy"} ${noun}`;
  return (
    <Button
      variant="secondary"
      size="job"
      icon={copied ? Check : Copy}
      label={label}
      onPress={async () => onCopy({ noun, copied: await copyText(text) })}
    />
  );
}

function Unopened({ who, number, message }) {
  const [lastCopy, setLastCopy] = useState(null);
  const copying = { lastCopy, onCopy: setLastCopy };
  return (
    <Sheet
      visible
      title={message ? "The text didn't open" : "The call didn't start"}
      onClose={dismissUnopened}
    >
      <View style={styles.panel}>
        <Type variant="small" tone="soft">
          {who}
        </Type>
        <Type variant="title" selectable style={styles.number}>
          {formatPhoneNumber(number)}
        </Type>
      </View>
      <CopyButton noun="number" text={number} {...copying} />
      {message ? (
        <>
          <View style={styles.panel}>
            <Type variant="heading" selectable>
              {message}
            </Type>
          </View>
          <CopyButton noun="message" text={message} {...copying} />
        </>
      ) : null}
    </Sheet>
  );
}

/** When the dialler or composer won't open, the number and message are shown large, to copy or key in. */
export function UnopenedSheet() {
  const unopened = useCallStore((state) => state.unopened);
  return unopened ? <Unopened {...unopened} /> : null;
}

const styles = StyleSheet.create({
  panel: { padding: space.sm, borderRadius: radii.sm, backgroundColor: colours.wash },
  number: { letterSpacing: 0, fontVariant: ["tabular-nums"] },
});
