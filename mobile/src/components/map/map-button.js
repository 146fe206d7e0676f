import { StyleSheet } from "react-native";

import { IconButton } from "@/components/icon-button";
import { colours } from "@/design/theme";

/** A control that floats on a map. With `isOn` it is a switch. */
export function MapButton({ icon, label, isOn, onPress }) {
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      isOn={isOn}
      colour={isOn ? colours.textOnBright : colours.text}
      style={isOn ? styles.on : styles.off}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  off: { borderColor: colours.edgeStrong, backgroundColor: colours.cardStrong },
  on: { borderColor: colours.cyan, backgroundColor: colours.cyan },
});
