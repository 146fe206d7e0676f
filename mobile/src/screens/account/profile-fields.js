import { TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { OFFER_RADIUS_MILES } from "@recovery/common/rules/offers";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ChoiceGroup } from "@/components/choice-group";
import { TextField } from "@/components/text-field";
import { usePostcodeLookup } from "@/state/queries/postcodes";

/** What sign-up and the profile both ask for. */
export function ProfileFields({ form }) {
  return (
    <>
      <Card title="You">
        <TextField
          label="Full name"
          hint="As it is on your driving licence."
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.focus("mobile")}
          {...form.field("name")}
        />
        <TextField
          label="Mobile"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => form.focus("homePostcode")}
          {...form.field("mobile")}
        />
        <HomePostcodeField form={form} />
      </Card>
      <Card title="Your truck">
        <ChoiceGroup label="Truck type" options={TRUCK_TYPE_LABELS} {...form.choice("truckType")} />
        <TextField
          label="Number plate"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...form.field("truckPlate")}
        />
      </Card>
    </>
  );
}

function describeLookupError(error) {
  if (!error) return null;
  if (error.status === 404) return "We can't find that postcode. Check it for a slip.";
  return error.noSignal ? "Looking up the postcode needs a signal." : "The postcode look-up failed.";
}

function HomePostcodeField({ form }) {
  const { data: place, error, isFetching, refetch } = usePostcodeLookup(form.values.homePostcode);
  const field = form.field("homePostcode");
  return (
    <>
      <TextField
        label="Home postcode"
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        {...field}
        error={field.error ?? describeLookupError(error)}
        hint={
          isFetching
            ? "Looking it up…"
            : `You'll get jobs within ${OFFER_RADIUS_MILES} miles of ${place?.town ?? "home"}.`
        }
      />
      {error && error.status !== 404 ? (
        <Button variant="secondary" label="Look it up again" onPress={() => refetch()} />
      ) : null}
    </>
  );
}
