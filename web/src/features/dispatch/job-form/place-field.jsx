import { JobMap } from "@/components/map/job-map";
import { TextField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { useClientConfig } from "@/hooks/use-client-config";

import { describePoint } from "../jobs/job-places";

const MARKER_LABELS = { pickup: "Pickup", destination: "Destination" };

export function PlaceField({ label, place }) {
  const { hasStreetMap } = useClientConfig();
  return (
    <div className="stack" data-span="full">
      <TextField
        label={label}
        placeholder="Postcode, coordinates, grid reference or map link"
        spellCheck={false}
        {...place.field}
        error={errorOf(place, hasStreetMap)}
        hint={hintOf(place, hasStreetMap)}
      />
      {place.isRough && place.kind === "pickup" && !hasStreetMap && <OtherWays />}
    </div>
  );
}

/** With no street map to click and no full postcode table, as on a fresh install. */
function OtherWays() {
  return (
    <Notice title="Paste one of these instead">
      <ul className="job-form-ways">
        <li>
          Coordinates, such as <b>51.4816, -3.1791</b>. The caller gets them by pressing and holding the spot
          in their map app.
        </li>
        <li>A Google Maps, Apple Maps or Waze link to a dropped pin.</li>
        <li>
          A grid reference, such as <b>ST 1821 7644</b>.
        </li>
      </ul>
      <p className="soft">
        Postcodes set a pickup once whoever runs this service has loaded them with{" "}
        <code>recovery-driver postcodes import</code>.
      </p>
    </Notice>
  );
}

export function PlaceMap({ place: { kind, point, found, placeByHand } }) {
  return (
    <JobMap
      label={`Map of the ${kind}`}
      markers={point ? [{ id: kind, kind, ...point, label: MARKER_LABELS[kind] }] : []}
      centre={point ? undefined : found}
      onPlace={placeByHand}
    />
  );
}

function describeRough({ postcode, precision, town }) {
  return `${postcode} is known only to its ${precision}${town ? ` (${town})` : ""}`;
}

/** The form knows only that there is no pin; the cause is in what was typed. */
function errorOf({ kind, field, found, isRough, isLookingUp, readingError, lookUpError }, hasStreetMap) {
  if (lookUpError) return lookUpError;
  if (isRough && kind === "pickup") {
    const why = `${describeRough(found)}, which is too rough for a pickup.`;
    return hasStreetMap ? `${why} The map is centred there: click where the vehicle is.` : why;
  }
  return field.error && !isLookingUp ? (readingError ?? field.error) : undefined;
}

function hintOf({ point, found, isRough, isLookingUp }, hasStreetMap) {
  if (isLookingUp) return "Looking up the postcode…";
  if (!point)
    return hasStreetMap ? "Paste what the caller sends, or click the map." : "Paste what the caller sends.";
  if (isRough) return `${describeRough(found)}, so the pin is approximate. Give the full address too.`;
  return `Pin set at ${describePoint(point)}${hasStreetMap ? ". Drag it to adjust." : ""}`;
}
