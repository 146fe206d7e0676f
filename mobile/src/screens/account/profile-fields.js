import { TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { OFFER_RADIUS_MILES } from "@recovery/common/rules/offers";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { FormChoice, FormField } from "@/screens/frame/form";
import { usePostcodeLookup } from "@/state/queries/postcodes";

/** What sign-up and the profile both ask for. */
export function ProfileFields({ form }) {
  return (
    <>
      <Card title="You">
        <FormField
          form={form}
          name="name"
          label="Full name"
          hint="As it is on your driving licence."
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("mobile")}
        />
        <FormField
          form={form}
          name="mobile"
          label="Mobile"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => form.setFocus("homePostcode")}
        />
        <HomePostcodeField form={form} />
      </Card>
      <Card title="Your truck">
        <FormChoice form={form} name="truckType" label="Truck type" options={TRUCK_TYPE_LABELS} />
        <FormField
          form={form}
          name="truckPlate"
          label="Number plate"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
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
  const postcode = useWatch({ control: form.control, name: "homePostcode" });
  const { data: place, error, isFetching, refetch } = usePostcodeLookup(postcode);
  return (
    <>
      <FormField
        form={form}
        name="homePostcode"
        label="Home postcode"
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        error={describeLookupError(error)}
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
