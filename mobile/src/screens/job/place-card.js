import { formatCoordinates } from "@recovery/common/rules/distance";
import { gridReferenceOf } from "@recovery/common/rules/grid-reference";
import { isRough } from "@recovery/common/rules/rough-places";
import Copy from "lucide-react-native/icons/copy";
import Repeat from "lucide-react-native/icons/repeat";
import { Pressable, StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { Type } from "@/components/type";
import { colours, pressedStyle, space, tapHeights } from "@/design/theme";
import { copyText } from "@/services/clipboard";
import { describeTarget } from "@/state/job/job-places";
import { useNavigate } from "@/state/job/use-navigate";
import { flashToast } from "@/state/toast-store";

export const PLACE_TITLES = { pickup: "Pickup", destination: "Destination" };

/** Where the truck is heading, in each form that someone might ask for. */
export function PlaceCard({ job }) {
  const target = describeTarget(job);
  const caveat = isRough(target.radiusMetres) ? " (rough)" : "";
  const { appName, changeApp } = useNavigate(job);
  const gridReference = gridReferenceOf(target);
  return (
    <Card title={PLACE_TITLES[target.kind]} style={styles.card}>
      <View>
        <CopyRow
          label={target.isStale ? "Address (before the pin moved)" : "Address"}
          value={target.address}
        />
        <CopyRow label={`Coordinates${caveat}`} value={formatCoordinates(target)} />
        {gridReference ? <CopyRow label={`Grid reference${caveat}`} value={gridReference} /> : null}
        <ActionRow
          label="Navigation app"
          value={appName ?? "Not chosen yet"}
          accessibilityLabel={`Change navigation app: ${appName ?? "not chosen yet"}`}
          icon={Repeat}
          onPress={changeApp}
        />
      </View>
    </Card>
  );
}

function CopyRow({ label, value }) {
  async function copy() {
    flashToast((await copyText(value)) ? `${label} copied` : "That could not be copied.");
  }
  const accessibilityLabel = `Copy ${label.toLowerCase()}: ${value}`;
  return (
    <ActionRow
      label={label}
      value={value}
      accessibilityLabel={accessibilityLabel}
      icon={Copy}
      onPress={copy}
    />
  );
}

function ActionRow({ label, value, accessibilityLabel, icon: Icon, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <View style={styles.words}>
        <Type variant="small" tone="muted">
          {label}
        </Type>
        <Type variant="strong">{value}</Type>
      </View>
      <Icon color={colours.cyan} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xxs },
  row: {
    minHeight: tapHeights.jobAction,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colours.edge,
  },
  words: { flex: 1 },
});
