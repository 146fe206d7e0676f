import { lazy, Suspense } from "react";

import "./job-map.css";

const LeafletMap = lazy(() => import("./leaflet-map").then((module) => ({ default: module.LeafletMap })));

/**
 * The map of both web pages. It fills its parent's height, and loads after the page around it.
 *
 * `markers` are `{ id, kind, lat, lng, heading?, label, stale?, onClick? }`, where `kind` is pickup,
 * destination, truck or proposed. The map frames them, or `centre` when there are none. Over a street map,
 * `onPlace` gets the point of a click, or of the first marker after a drag. `children` lie over the map.
 */
export function JobMap({ label, children, ...mapProps }) {
  return (
    <div className="job-map" role="group" aria-label={label}>
      <Suspense fallback={<p className="job-map-waiting muted">Loading the map…</p>}>
        <LeafletMap {...mapProps} />
      </Suspense>
      {children}
    </div>
  );
}
