import { formatCoordinates } from "@recovery/common/rules/distance";
import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { readPlace } from "@recovery/common/rules/places";
import { tidyTyped } from "@recovery/common/rules/typed-text";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { request } from "@/services/http";

/** No answer, or the server's own trouble, says nothing about the postcode. */
const mayPass = (status) => status === 0 || status >= 500;

export function postcodeQuery(postcode) {
  return {
    queryKey: ["postcodes", postcode],
    queryFn: () => request(`/geo/postcode/${encodeURIComponent(postcode)}`),
    enabled: Boolean(postcode),
    staleTime: "static",
    refetchInterval: ({ state }) => mayPass(state.error?.status) && POLL_MILLIS,
  };
}

const FIELDS = {
  pickup: { lat: "pickupLat", lng: "pickupLng", source: "pickupSource" },
  destination: { lat: "destLat", lng: "destLng", source: "destSource" },
};

/** A pin changes as a whole, even when it moves due north. */
export const PIN_FIELDS = Object.values(FIELDS).map(Object.values);

/**
 * One of a job's two pins, set from its box or from the map. The pin always follows the box: text that
 * names no place takes the pin away, and an empty box gives back the pin that the job has now.
 */
export function usePlace(form, initial, kind) {
  const names = FIELDS[kind];
  const { values } = form;
  const source = values[names.source];
  const point = values[names.lat] == null ? null : { lat: values[names.lat], lng: values[names.lng] };
  const reading = tidyTyped(source) ? readPlace(source) : {};
  const postcode = reading.value?.postcode;
  const lookUp = useQuery(postcodeQuery(postcode));
  const found = lookUp.data;
  const isRough = Boolean(found) && found.precision !== "postcode";
  const pinValues = (pin) => ({ [names.lat]: pin?.lat ?? null, [names.lng]: pin?.lng ?? null });

  function setSource(text) {
    const pin = tidyTyped(text)
      ? pinValues(readPlace(text).value)
      : { [names.lat]: undefined, [names.lng]: undefined };
    form.set({ [names.source]: text || undefined, ...pin });
  }

  function type(text) {
    if (postcode && readPlace(text).value?.postcode === postcode) return form.set({ [names.source]: text });
    setSource(text);
    // A town that came with a postcode goes with it.
    if (kind === "destination" && values.destTown === values.foundTown) {
      form.set({ destTown: undefined, foundTown: undefined });
    }
  }

  const takePostcode = useEffectEvent(() => {
    // A district's middle can be miles from a stranded vehicle, but is near enough to head for.
    if (point || (isRough && kind === "pickup")) return;
    // The town follows the postcode until somebody types their own.
    const takesTown =
      kind === "destination" && found.town && ["", initial.destTown].includes(values.destTown);
    form.set({ ...pinValues(found), ...(takesTown && { destTown: found.town, foundTown: found.town }) });
  });
  useEffect(() => {
    if (found) takePostcode();
  }, [found]);

  return {
    kind,
    point,
    found,
    isRough,
    isLookingUp: lookUp.isFetching,
    readingError: reading.error,
    lookUpError: lookUp.error?.message,
    field: form.field(names.lat, source, type),
    placeByHand: (clicked) => setSource(formatCoordinates(clicked)),
  };
}
