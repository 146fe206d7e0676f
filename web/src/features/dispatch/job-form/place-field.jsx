import { JobMap } from "@/components/map/job-map";
import { TextField } from "@/components/ui/field";
import { useClientConfig } from "@/hooks/use-client-config";

import { describePoint } from "../components/describe-point";

const MARKER_LABELS = { pickup: "Pickup", destination: "Destination" };

export function PlaceField({ label, place }) {
  const { hasStreetMap } = useClientConfig();
  return (
    <TextField
      label={label}
      span="full"
      placeholder="Postcode, coordinates, grid reference or map link"
      spellCheck={false}
      {...place.field}
      error={errorOf(place, hasStreetMap)}
      hint={hintOf(place, hasStreetMap)}
    />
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
    const next = hasStreetMap
      ? "The map is centred there: click where the vehicle is."
      : "Ask the caller for a map link, coordinates or a grid reference.";
    return `${describeRough(found)}, which is too rough for a pickup. ${next}`;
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
