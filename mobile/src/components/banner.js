import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { leadingWords, radii, space, tones } from "@/design/theme";

import { Button } from "./button";
import { IconButton } from "./icon-button";
import { Type } from "./type";

const ICONS = { info: Info, good: CircleCheck, warning: TriangleAlert, danger: OctagonAlert };

/** `action` takes the props of a `Button`. */
export function Banner({
  tone = "info",
  icon,
  title,
  message,
  messageLines,
  action,
  onDismiss,
  disabled,
  style,
}) {
  const { ink, wash } = tones[tone];
  const Icon = icon ?? ICONS[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: wash }, style]}
    >
      <Icon color={ink} size={20} style={styles.icon} />
      <View style={styles.body}>
        <View style={styles.words}>
          {title ? (
            <Type variant="strong" tone={tone}>
              {title}
            </Type>
          ) : null}
          {message ? (
            <Type variant="small" numberOfLines={messageLines}>
              {message}
            </Type>
          ) : null}
        </View>
        {action ? <Button variant="secondary" {...action} {...(disabled && { disabled })} /> : null}
      </View>
      {onDismiss ? (
        <IconButton
          bare
          icon={X}
          accessibilityLabel={title ? `Dismiss: ${title}` : "Dismiss"}
          disabled={disabled}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs + 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  icon: { flexShrink: 0 },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  words: leadingWords,
  dismiss: { margin: -space.xs },
});
