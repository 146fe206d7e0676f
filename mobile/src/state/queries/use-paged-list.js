import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { api } from "@/services/api-client";

/** A paged route, read again whenever its screen comes back to the front. `rows` holds every page so far. */
export function usePagedList({ queryKey, path, field, refetchInterval }) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get(pageParam ? `${path}?before=${encodeURIComponent(pageParam)}` : path),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval,
  });
  return { query, rows: query.data?.pages.flatMap((page) => page[field]) ?? [] };
}
