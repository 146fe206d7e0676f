// The job form's two places. `pickupSource` and `destSource` hold each box's value, as JSON, once it has changed.
import { TextField } from "@/components/ui/field";

import { LocateCaller } from "./locate-caller";
import { PlaceBox } from "./place-box";

const fieldsOf = (end) => ({
  source: `${end}Source`,
  lat: `${end}Lat`,
  lng: `${end}Lng`,
  radiusMetres: `${end}RadiusMetres`,
  address: `${end}Address`,
  town: `${end}Town`,
});
const PICKUP = { ...fieldsOf("pickup"), side: "pickupSide" };
const DESTINATION = fieldsOf("dest");

/** A pin changes as a whole, even when it moves due north. */
export const PIN_FIELDS = [PICKUP, DESTINATION].map(({ address, town, ...pin }) => Object.values(pin));

const mapFields = (names, entryOf) =>
  Object.fromEntries(Object.entries(names).map(([key, name]) => entryOf(key, name)));

function valueOf({ values }, names) {
  const { source, ...stored } = mapFields(names, (key, name) => [key, values[name]]);
  if (source) return { ...JSON.parse(source), ...stored };
  return stored.lat == null ? null : { ...stored, label: stored.address, isBooked: true };
}

function boxProps(form, names, otherEnd) {
  const other = valueOf(form, otherEnd);

  // Every field follows the box, so that old words never stand beside a new pin.
  function onChange(place) {
    const given = { address: "", town: "", ...place, source: JSON.stringify(place) };
    // An emptied box gives back the place that the job has now.
    form.set(mapFields(names, (key, name) => [name, place ? (given[key] ?? null) : undefined]));
  }

  return {
    name: names.lat,
    value: valueOf(form, names),
    error: form.errorOf(names.lat),
    near: other?.lat == null ? null : other,
    onChange,
  };
}

/** `canLocate` offers the locate link, which is for before a job exists. */
export function PickupFields({ form, canLocate, children }) {
  const box = boxProps(form, PICKUP, DESTINATION);
  const { customerPhone, locateLink } = form.values;
  return (
    <PlaceBox label="Pickup pin" kind="pickup" {...box}>
      {canLocate && (
        <LocateCaller
          phone={customerPhone}
          link={locateLink ? JSON.parse(locateLink) : null}
          onLink={(link) => form.set({ locateLink: JSON.stringify(link) })}
          pickup={box.value}
          onFound={box.onChange}
        />
      )}
      <TextField label="Pickup address" span="full" {...form.field("pickupAddress")} />
      <TextField label="Pickup town" hint="Shown on the offer." {...form.field("pickupTown")} />
      {children}
    </PlaceBox>
  );
}

export function DestinationFields({ form, children }) {
  return (
    <PlaceBox label="Destination pin" kind="destination" {...boxProps(form, DESTINATION, PICKUP)}>
      <TextField label="Destination address" span="full" {...form.field("destAddress")} />
      <TextField label="Destination town" {...form.field("destTown")} />
      {children}
    </PlaceBox>
  );
}
