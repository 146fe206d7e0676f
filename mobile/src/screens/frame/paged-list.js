import { useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { StateView } from "@/components/state-view";
import { colours, space } from "@/design/theme";

import { useUnpinnedTitle } from "./frame-title";
import { ScreenList } from "./screen-list";

/** Draws a `usePagedList`, with its loading, failed and `empty` states. Other props go to the `FlatList`. */
export function PagedList({ list: { query, rows }, header, empty, ...listProps }) {
  const [isPulled, setPulled] = useState(false);
  const title = useUnpinnedTitle();

  async function loadMore() {
    const { data, isError } = await query.fetchNextPage({ cancelRefetch: false });
    // A refresh that was already under way answers in the page's place.
    const isSwallowed = !isError && data?.pages.length === query.data.pages.length;
    if (isSwallowed) await query.fetchNextPage({ cancelRefetch: false });
  }

  async function refresh() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <ScreenList
      data={rows}
      tabIndex={0}
      refreshControl={<RefreshControl refreshing={isPulled} onRefresh={refresh} tintColor={colours.cyan} />}
      onEndReached={() => query.hasNextPage && !query.isError && loadMore()}
      ListHeaderComponent={
        title || header ? (
          <>
            {title}
            {header}
          </>
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <StateView
          loading={query.isPending}
          error={!query.data && query.error}
          onRetry={query.refetch}
          {...empty}
        />
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={query.isFetchNextPageError ? "Older ones didn't load. Try again" : "Show older"}
            variant="secondary"
            busy={query.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
});
