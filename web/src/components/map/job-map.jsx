import { Suspense } from "react";

import { Button } from "@/components/ui/button";

import { lazyPart } from "./lazy-part";
import "./job-map.css";

const LeafletMap = lazyPart(async () => (await import("./leaflet-map")).LeafletMap, MapFailed);

/**
 * The map of both web pages. It fills its parent's height, and loads after the page around it.
 *
 * `markers` are `{ id, kind, lat, lng, radiusMetres?, heading?, label, stale?, onClick? }`, where `kind` is
 * pickup, destination, truck or proposed. The map frames them, or `centre` when there are none.
 * Over a street map, `onPlace` gets the point of a click, or of the first marker after a drag.
 * `arrange(markers, view)` may draw others in their place, such as a `group` with `members`.
 */
export function JobMap({ label, ...mapProps }) {
  return (
    <div className="job-map" role="group" aria-label={label}>
      <Suspense fallback={<p className="job-map-waiting muted">Loading the map…</p>}>
        <LeafletMap {...mapProps} />
      </Suspense>
    </div>
  );
}

function MapFailed() {
  return (
    <div className="job-map-waiting">
      <p className="muted">The map didn't load.</p>
      <Button onClick={() => location.reload()}>Reload the page</Button>
    </div>
  );
}
