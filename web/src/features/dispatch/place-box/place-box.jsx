import { formatCoordinates } from "@recovery/common/rules/distance";
import { readPlace } from "@recovery/common/rules/places";
import { describeRough } from "@recovery/common/rules/rough-places";
import { labelOf } from "@recovery/common/rules/typed-text";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { JobMap } from "@/components/map/job-map";
import { ChoiceField, FieldGrid } from "@/components/ui/field";
import { useClientConfig } from "@/hooks/use-client-config";

import { describePoint } from "../jobs/job-places";
import { placesQuery } from "./place-queries";
import { PlaceSearch } from "./place-search";
import "./place-box.css";

const MARKER_LABELS = { pickup: "Pickup", destination: "Destination" };

function hintOf(place, hasStreetMap) {
  if (!place)
    return `Type what the caller says, or paste what they send${hasStreetMap ? ", or click the map" : ""}.`;
  const rough = describeRough(place.radiusMetres);
  const adjust = hasStreetMap && (rough ? "Click the map if you know the spot." : "Drag it to adjust.");
  return [`${rough ?? `Pin set at ${describePoint(place)}`}.`, place.warning, adjust]
    .filter(Boolean)
    .join(" ");
}

/**
 * One end of a job, set from words, a paste or its map. `value` is null, a place as `GET /dispatch/places` gives
 * it, or `{ typed }` while the text names none yet. `children` are fields to stand beside the map.
 */
export function PlaceBox({ kind = "pickup", value, onChange, children, ...searchProps }) {
  const { hasStreetMap } = useClientConfig();
  // A form may answer an emptied box with the place that it had, which must not be typed after.
  const [isEmptied, setEmptied] = useState(false);
  const place = value?.lat == null ? null : value;
  // A click shows its pin at once, while the server names it.
  const { lat, lng, radiusMetres } = place ?? readPlace(value?.typed ?? "").value ?? {};

  function type(typed) {
    setEmptied(!typed);
    onChange(typed ? { typed } : null);
  }

  return (
    <div className="place-box">
      <FieldGrid>
        <div data-span="full" onBlur={() => setEmptied(false)}>
          <PlaceSearch
            {...searchProps}
            text={isEmptied ? "" : (value?.typed ?? value?.label ?? "")}
            isChosen={Boolean(place)}
            hint={hintOf(place, hasStreetMap)}
            onType={type}
            onChoose={onChange}
          />
        </div>
        {place && kind === "pickup" && <SideChoice place={place} onChange={onChange} />}
        {children}
      </FieldGrid>
      <JobMap
        label={`Map of the ${kind}`}
        markers={lat == null ? [] : [{ id: kind, kind, lat, lng, radiusMetres, label: MARKER_LABELS[kind] }]}
        onPlace={(point) => onChange({ typed: formatCoordinates(point) })}
      />
    </div>
  );
}

/** A pin can't settle the side of a dual carriageway, so it starts as not known unless the caller's words gave it. */
function SideChoice({ place, onChange }) {
  const named = useQuery({ ...placesQuery(formatCoordinates(place)), enabled: Boolean(place.isBooked) });
  const sides = place.isBooked ? named.data?.places[0]?.sides : place.sides;
  if (!sides) return null;

  function choose(side) {
    const { label, side: labelled } = sides.find((each) => each.side === side) ?? sides[0];
    const words = side ? label : label.replace(` ${labelled}`, "");
    const namesOldSide = place.side && place.address.toLowerCase().includes(place.side);
    onChange({ ...place, side, ...(namesOldSide && { label: words, address: words }) });
  }

  return (
    <ChoiceField
      label="Side of the road"
      span="full"
      options={[
        ...sides.map(({ side }) => ({ value: side, label: labelOf({}, side) })),
        { value: null, label: "Not known", tone: "warning" },
      ]}
      value={place.side ?? null}
      hint={
        sides.find(({ side }) => side === place.side)?.label ??
        "This is a dual carriageway. Ask which way they were travelling."
      }
      onChange={choose}
    />
  );
}
