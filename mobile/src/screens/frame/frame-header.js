import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { useIsTextLarge } from "@/design/large-text";
import { space, tapHeights } from "@/design/theme";
import { SupportCallButton } from "@/screens/support/support-call-button";

import { goBack } from "./go-back";

/** `children` is the title, which has no room here in large text. */
export function FrameHeader({ headerLeft, back, ownSupportButton, children }) {
  const isTextLarge = useIsTextLarge();
  if (!back && !headerLeft && isTextLarge && ownSupportButton) return null;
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
      {isTextLarge ? null : <View style={styles.words}>{children}</View>}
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
  wrapping: { flexWrap: "wrap" },
  words: { flex: 1 },
});
