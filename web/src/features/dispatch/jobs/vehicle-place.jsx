// Asking dispatch where a vehicle is, once it has left its pickup. A form holds the answer as JSON.
import { describeRough, isRough } from "@recovery/common/rules/rough-places";
import { vehicleLeftSchema } from "@recovery/common/schemas/dispatch-jobs";

import { ChoiceField, TextField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";

import { Age } from "../components/times";
import { FormDialog } from "../forms/dialogs";
import { checkTyped } from "../forms/typed-values";
import { PlaceBox } from "../place-box/place-box";
import { actOnJob } from "../queries/jobs";

const WHERE = [
  { value: false, label: "Somewhere else" },
  { value: true, label: "At the pickup" },
];

export const NO_NEXT_PICKUP = { vehiclePlace: "", pickupLat: null };

export function typedPlaceOf({ vehiclePlace }) {
  return vehiclePlace ? JSON.parse(vehiclePlace) : null;
}

/** Words that name no place yet must not pass for an empty box. */
function pinReader(place, isNeeded) {
  return () =>
    (place || isNeeded) && place?.lat == null
      ? { error: "Say where the vehicle is." }
      : { value: place?.lat };
}

/** `checkTyped`, with the place that `NextPickupField` holds. */
export function checkWithNextPickup(job, schema, values, readers) {
  const place = typedPlaceOf(values);
  const pickup = place && {
    pickupLng: place.lng,
    pickupRadiusMetres: place.radiusMetres,
    pickupAddress: place.address,
    pickupTown: place.town,
    pickupSide: place.side,
  };
  return checkTyped(
    schema,
    { ...values, ...pickup },
    { ...readers, pickupLat: pinReader(place, !job.nextPickup) },
  );
}

function VehiclePlaceBox({ form, name, known, label }) {
  return (
    <PlaceBox
      label={label}
      name={name}
      value={typedPlaceOf(form.values) ?? (known && { ...known, label: known.address })}
      error={form.errorOf(name)}
      onChange={(place) => form.set({ vehiclePlace: place ? JSON.stringify(place) : "" })}
    />
  );
}

/** Where Assign or Offer again will send a truck. */
export function NextPickupField({ job, form }) {
  if (!job.pickupEmpty) {
    return (
      <Notice title="The truck will go to">
        {[job.pickupAddress, describeRough(job.pickupRadiusMetres)].filter(Boolean).join(". ")}
      </Notice>
    );
  }
  const knownAt = job.custody?.at ?? job.droppedOff?.at;
  return (
    <>
      {job.nextPickup ? (
        <Notice title="The truck will go to where the vehicle is now">
          {knownAt && (
            <>
              It was there <Age of={knownAt} />.{" "}
            </>
          )}
          Change the pin if you know better.
        </Notice>
      ) : (
        <Notice tone="warning" title="The vehicle has left the pickup, and has no pin">
          {job.droppedOff?.place
            ? `It was left at: ${job.droppedOff.place}`
            : "Ring the operator who loaded it."}
        </Notice>
      )}
      <VehiclePlaceBox form={form} name="pickupLat" known={job.nextPickup} label="Where the vehicle is" />
    </>
  );
}

function checkDropOff(values) {
  if (values.atPickup) return { data: { atPickup: true } };
  const found = typedPlaceOf(values);
  // A drop-off's pin is taken as exact, so a rough place counts only as words.
  const pin = isRough(found?.radiusMetres) ? null : found;
  return checkTyped(
    vehicleLeftSchema,
    { place: values.place || found?.address, lng: pin?.lng },
    { lat: pinReader(pin) },
  );
}

export function DropOffDialog({ job, ...dialogProps }) {
  return (
    <FormDialog
      title={`Say where ${job.registration} was left`}
      lead={job.custody && `It will no longer count as on ${job.custody.operator.name}'s truck.`}
      submitLabel="Record it"
      done="Drop-off recorded"
      initial={{
        atPickup: false,
        place: job.droppedOff?.place ?? job.dropOff ?? "",
        vehiclePlace: "",
        lat: null,
      }}
      check={checkDropOff}
      onSubmit={(body) => actOnJob(job, "drop-off", body)}
      {...dialogProps}
    >
      {(form) => (
        <>
          <ChoiceField
            label="Where"
            hideLabel
            options={WHERE}
            hint={form.values.atPickup && job.pickupAddress}
            {...form.field("atPickup")}
          />
          {!form.values.atPickup && (
            <>
              <TextField label="The place, in words" {...form.field("place")} />
              <VehiclePlaceBox form={form} name="lat" label="Its pin (optional)" />
            </>
          )}
        </>
      )}
    </FormDialog>
  );
}
