import CloudOff from "lucide-react-native/icons/cloud-off";
import Inbox from "lucide-react-native/icons/inbox";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colours, radii, space, tones } from "@/design/theme";

import { Button } from "./button";
import { Type } from "./type";

/**
 * Fills the place of content that is `loading`, failed with an `error` (an ApiError, with `onRetry`),
 * or is empty (`icon`, `title`, `message`, and an `action` that takes the props of a `Button`).
 */
export function StateView({ loading = false, error, onRetry, ...empty }) {
  if (loading) {
    return (
      <View style={styles.view}>
        <ActivityIndicator aria-label="Loading" size="large" color={colours.cyan} />
        <Type aria-hidden tone="soft">
          Loading…
        </Type>
      </View>
    );
  }
  if (!error) return <Explanation {...empty} />;
  return (
    <Explanation
      tone="warning"
      icon={error.noSignal ? CloudOff : TriangleAlert}
      title={error.noSignal ? "This needs a signal" : "This didn't load"}
      message={error.noSignal ? "It will load as soon as you have one." : error.message}
      action={onRetry && { label: "Try again", variant: "secondary", onPress: () => onRetry() }}
    />
  );
}

function Explanation({ tone = "info", icon: Icon = Inbox, title, message, action }) {
  return (
    <View style={styles.view}>
      <View style={[styles.halo, { backgroundColor: tones[tone].wash }]}>
        <Icon color={tones[tone].ink} size={30} />
      </View>
      <Type role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </Type>
      {message ? (
        <Type tone="soft" style={styles.text}>
          {message}
        </Type>
      ) : null}
      {action ? <Button style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xs, padding: space.md },
  halo: { marginBottom: space.xxs, padding: space.lg, borderRadius: radii.pill },
  text: { maxWidth: "100%", textAlign: "center" },
  action: { minWidth: 200, maxWidth: "100%", marginTop: space.xs },
});
