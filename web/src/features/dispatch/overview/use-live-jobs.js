import { useQuery } from "@tanstack/react-query";

import { everyLiveJobQuery, jobsQuery } from "../queries/jobs";

/** Every job that has not ended, or undefined until they load. Most nights they fit on the first page. */
export function useLiveJobs() {
  const newest = useQuery(jobsQuery({ view: "live" })).data;
  const hasMore = Boolean(newest?.nextCursor);
  const every = useQuery({ ...everyLiveJobQuery, enabled: hasMore }).data;
  return (hasMore && every ? every : newest)?.jobs;
}
