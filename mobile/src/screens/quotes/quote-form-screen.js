import { formatPounds } from "@recovery/common/rules/money";
import { arrivalSlots, QUOTE_ETA_MINUTES, QUOTE_PRICE_PENCE } from "@recovery/common/rules/quotes";
import { MINUTE } from "@recovery/common/rules/time-spans";
import { formatUkTime } from "@recovery/common/rules/uk-time";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { Card } from "@/components/card";
import { ChoiceGroup } from "@/components/choice-group";
import { useNow } from "@/hooks/use-now";
import { DiscardGuard } from "@/screens/frame/discard-guard";
import { FormChoice, FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { ClosedOffer } from "@/screens/offer/closed-offer";
import { OfferFacts } from "@/screens/offer/offer-facts";
import { useHasSignal } from "@/services/signal";
import { useOffer } from "@/state/offers/use-offer";
import { sendQuote } from "@/state/queries/quotes";
import { flashToast } from "@/state/toast-store";

import { QUOTE_FORM_SCHEMAS } from "./quote-form-schema";

const ARRIVAL_WAYS = { minutes: "In minutes", slot: "Time slot" };

export function QuoteFormScreen() {
  const { id } = useLocalSearchParams();
  const reading = useOffer(id);
  const hasSignal = useHasSignal();
  const [arrivalWay, setArrivalWay] = useState("minutes");
  const form = useSchemaForm({
    schema: QUOTE_FORM_SCHEMAS[arrivalWay],
    defaultValues: { pricePence: "", etaMinutes: "" },
    async onSubmit(quote) {
      await sendQuote(id, quote);
      flashToast("Quote sent");
      router.dismissTo("/quotes");
    },
  });

  function chooseArrivalWay(way) {
    if (way !== arrivalWay) form.resetField("etaMinutes");
    setArrivalWay(way);
  }

  if (!reading.offer) {
    return (
      <ScreenFrame back title="Your quote">
        <ClosedOffer {...reading} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      back
      title="Your quote"
      subtitle={reading.offer.reference}
      footer={
        <SubmitButton form={form} label="Send quote" disabledReason={hasSignal ? null : "Needs a signal"} />
      }
    >
      <Card>
        <OfferFacts brief offer={reading.offer} />
      </Card>
      <FormField
        form={form}
        name="pricePence"
        label="Price"
        prefix="£"
        inputMode="decimal"
        onSubmitEditing={() => form.setFocus("etaMinutes")}
        hint={`What you'll be paid, from ${formatPounds(QUOTE_PRICE_PENCE.min)} to ${formatPounds(QUOTE_PRICE_PENCE.max)}.`}
      />
      <ChoiceGroup label="Arrival" options={ARRIVAL_WAYS} value={arrivalWay} onChange={chooseArrivalWay} />
      {arrivalWay === "minutes" ? (
        <FormField
          form={form}
          name="etaMinutes"
          label="Minutes to the pickup"
          inputMode="numeric"
          hint={`From ${QUOTE_ETA_MINUTES.min} to ${QUOTE_ETA_MINUTES.max}.`}
          onSubmitEditing={form.submit}
        />
      ) : (
        <FormChoice form={form} name="etaMinutes" as={SlotChoice} />
      )}
      <DiscardGuard when={form.isUnsaved} />
    </ScreenFrame>
  );
}

function SlotChoice(choice) {
  const slots = arrivalSlots(useNow(MINUTE)).map((start) => [start, formatUkTime(start)]);
  return <ChoiceGroup asGrid label="Half hour starting at" options={Object.fromEntries(slots)} {...choice} />;
}
