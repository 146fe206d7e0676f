import { StyleSheet, View } from "react-native";

import { LiveList } from "@/components/live-list";

import { screenContent } from "./screen-frame";

/** A `FlatList` that fills a screen. */
export function ScreenList({ renderItem, ListHeaderComponentStyle, ...listProps }) {
  return (
    <LiveList
      {...listProps}
      renderItem={(row) => <View style={styles.row}>{renderItem(row)}</View>}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={[styles.row, ListHeaderComponentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  // Rows bring their own spacing: a list whose window ends in a gap between two rows draws all the rest.
  content: { ...screenContent, gap: 0 },
  row: { paddingBottom: screenContent.gap },
});
