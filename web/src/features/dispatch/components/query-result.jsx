import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import "./query-result.css";

/** Draws `children(data)` once a query has data. What was last read stays up, marked, when a refresh fails. */
export function QueryResult({ query: { data, error, refetch }, children }) {
  const retry = <Button onClick={() => refetch()}>Try again</Button>;
  if (data === undefined) {
    if (!error) return <div className="loading-block" role="status" aria-label="Loading" />;
    return (
      <Notice tone="danger" title="This couldn't be loaded" action={error.status !== 404 && retry}>
        {error.message}
      </Notice>
    );
  }
  return (
    <>
      {error && (
        <Notice tone="warning" title="This may be out of date" action={retry}>
          {error.message}
        </Notice>
      )}
      {children(data)}
    </>
  );
}
