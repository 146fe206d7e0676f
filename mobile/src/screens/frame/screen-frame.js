import { useIsFocused } from "expo-router";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Ground } from "@/components/ground";
import { useIsTextLarge } from "@/design/large-text";
import { colours, MAX_CONTENT_WIDTH, space } from "@/design/theme";
import { UnopenedSheet } from "@/screens/contact/unopened-sheet";
import { SupportOffer } from "@/screens/support/support-offer";

import { FrameHeader } from "./frame-header";
import { FrameTitle, UnpinnedTitleContext } from "./frame-title";
import { SignalStrip } from "./signal-strip";
import { Toast } from "./toast";

/**
 * What every screen stands in. `back` is true, or a function to run instead of going back.
 * With `scroll` off, the children fill the space and bring their own padding and `useUnpinnedTitle`.
 * `ownSupportButton` is for a screen that shows the wide support button, in place of the header's.
 * `ownNotices` is for one that ranks the signal strip and the offer of support among notices of its own.
 */
export function ScreenFrame({
  title,
  subtitle,
  footer,
  scroll = true,
  aboveTabs = false,
  ownNotices = false,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTextLarge = useIsTextLarge();
  // A browser keeps covered screens in the page, where their controls would be found twice.
  if (Platform.OS === "web" && !isFocused) return null;

  const heading = title ? <FrameTitle title={title} subtitle={subtitle} large={aboveTabs} /> : null;
  const unpinnedTitle = isTextLarge ? heading : null;
  return (
    <Ground style={{ paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.column}>
        <FrameHeader {...header}>{heading}</FrameHeader>
        {ownNotices ? null : <SignalStrip style={styles.strip} />}
        {isFocused && !ownNotices ? <SupportOffer style={styles.strip} /> : null}
        {isFocused ? <UnopenedSheet /> : null}
        <View style={styles.body}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={screenContent}
            >
              {unpinnedTitle}
              {children}
            </ScrollView>
          ) : (
            <UnpinnedTitleContext value={unpinnedTitle}>{children}</UnpinnedTitleContext>
          )}
          {isFocused ? <Toast /> : null}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </Ground>
  );
}

/** The spacing of a screen's content, for screens that bring their own list. */
export const screenContent = { flexGrow: 1, gap: space.sm, padding: space.md, paddingTop: space.xxs };

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  strip: { marginHorizontal: space.md, marginBottom: space.xxs },
  body: { flex: 1 },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colours.edge,
  },
});
