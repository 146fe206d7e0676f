import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { Type } from "@/components/type";
import { space, tapHeights } from "@/design/theme";
import { SupportCallButton } from "@/screens/support/support-call-button";

import { goBack } from "./go-back";

// The header never scrolls away, so it grows less than the content under it.
const HEADER_TEXT_SCALE = 1.3;

export function FrameHeader({ title, subtitle, headerLeft, headerRight, back, large, ownSupportButton }) {
  return (
    <View style={styles.header}>
      {back ? (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Back"
          onPress={typeof back === "function" ? back : goBack}
        />
      ) : null}
      {headerLeft}
      <View style={styles.words}>
        {title ? (
          <Type
            role="heading"
            aria-level={1}
            variant={large ? "title" : "heading"}
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_TEXT_SCALE}
          >
            {title}
          </Type>
        ) : null}
        {subtitle ? (
          <Type variant="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
            {subtitle}
          </Type>
        ) : null}
      </View>
      {headerRight}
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
  words: { flex: 1 },
});
