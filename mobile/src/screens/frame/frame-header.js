import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { useIsTextLarge } from "@/design/large-text";
import { space, tapHeights } from "@/design/theme";
import { SupportCallButton } from "@/screens/support/support-call-button";

import { goBack } from "./go-back";

export function FrameHeader({ headerLeft, back, ownSupportButton, children }) {
  const isTextLarge = useIsTextLarge();
  if (!back && !headerLeft && !children && ownSupportButton) return null;
  return (
    <View style={[styles.header, isTextLarge && styles.wrapping]}>
      {back ? (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back"
          onPress={typeof back === "function" ? back : goBack}
        />
      ) : null}
      {headerLeft}
      <View style={isTextLarge ? styles.gap : styles.words}>{children}</View>
      {ownSupportButton ? null : <SupportCallButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: tapHeights.control + 2 * space.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end" },
  words: { flex: 1 },
  gap: { flexGrow: 1, marginLeft: -space.xs },
});
