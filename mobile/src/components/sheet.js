import X from "lucide-react-native/icons/x";
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colours, elevation, MAX_CONTENT_WIDTH, radii, space } from "@/design/theme";

import { IconButton } from "./icon-button";
import { Type } from "./type";

export function Sheet({ visible, title, onClose, children }) {
  const insets = useSafeAreaInsets();
  // Unmounted rather than hidden: iOS can't present the next sheet while one is still fading out.
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Pressable tabIndex={-1} onPress={onClose} style={styles.outside} />
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Type role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Type>
            <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: colours.scrim },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.edge,
    backgroundColor: colours.panel,
    boxShadow: elevation.floating,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  content: { gap: space.sm, padding: space.md, paddingTop: space.xxs },
});
