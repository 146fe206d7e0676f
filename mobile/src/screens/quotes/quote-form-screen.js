import { formatPounds } from "@recovery/common/rules/money";
import {
  arrivalSlots,
  QUOTE_ETA_MINUTES,
  QUOTE_PRICE_PENCE,
  whyNotSlot,
} from "@recovery/common/rules/quotes";
import { SECOND } from "@recovery/common/rules/time-spans";
import { formatUkTime } from "@recovery/common/rules/uk-time";
import { router, useLocalSearchParams } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";

import { Card } from "@/components/card";
import { ChoiceGroup } from "@/components/choice-group";
import { StateView } from "@/components/state-view";
import { useNow } from "@/hooks/use-now";
import { DiscardGuard } from "@/screens/frame/discard-guard";
import { FormChoice, FormField, SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { ClosedOffer } from "@/screens/offer/closed-offer";
import { OfferFacts } from "@/screens/offer/offer-facts";
import { useHasSignal } from "@/services/signal";
import { useOffer } from "@/state/offers/use-offer";
import { usePendingQuote, useSendQuote } from "@/state/queries/quotes";
import { flashToast } from "@/state/toast-store";

import { QUOTE_FORM_SCHEMAS } from "./quote-form-schema";

const ARRIVAL_WAYS = { minutes: "In minutes", slot: "Time slot" };
const SLOTS_RENEWED_EVERY = 15 * SECOND;

const openQuotes = () => router.dismissTo("/quotes");

export function QuoteFormScreen() {
  const { id } = useLocalSearchParams();
  const reading = useOffer(id);
  // An offer that drops off Home's list is unknown while it is read by its id, and what was typed must outlast that.
  const [offer, setOffer] = useState(reading.offer);
  if (reading.offer !== undefined && reading.offer !== offer) setOffer(reading.offer);

  if (offer) return <QuoteForm offer={offer} />;
  return (
    <ScreenFrame back title="Your quote">
      <ClosedOffer {...reading} />
    </ScreenFrame>
  );
}

function QuoteForm({ offer }) {
  const hasSignal = useHasSignal();
  const sendQuote = useSendQuote(offer);
  const pending = usePendingQuote(offer.id);
  const [arrivalWay, setArrivalWay] = useState("minutes");
  const form = useSchemaForm({
    schema: QUOTE_FORM_SCHEMAS[arrivalWay],
    defaultValues: { pricePence: "", etaMinutes: "", arriveAt: "" },
    async onSubmit(quote) {
      await sendQuote(quote);
      flashToast("Quote sent");
      openQuotes();
    },
  });

  if (pending && !form.busy) {
    return (
      <ScreenFrame back title="Your quote" subtitle={offer.reference}>
        <StateView
          icon={Hourglass}
          title={`Dispatch has your quote of ${formatPounds(pending.pricePence)}`}
          action={{ label: "See your quotes", onPress: openQuotes }}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      back
      title="Your quote"
      subtitle={offer.reference}
      footer={
        <SubmitButton form={form} label="Send quote" disabledReason={hasSignal ? null : "Needs a signal"} />
      }
    >
      <Card>
        <OfferFacts brief offer={offer} />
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
      <ChoiceGroup label="Arrival" options={ARRIVAL_WAYS} value={arrivalWay} onChange={setArrivalWay} />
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
        <FormChoice form={form} name="arriveAt" as={SlotChoice} />
      )}
      <DiscardGuard when={form.isUnsaved} />
    </ScreenFrame>
  );
}

/** A chosen slot that has come too near leaves the grid, and says so. */
function SlotChoice({ error, ...choice }) {
  const now = useNow(SLOTS_RENEWED_EVERY);
  const slots = arrivalSlots(now).map((start) => [new Date(start).toISOString(), formatUkTime(start)]);
  return (
    <ChoiceGroup
      asGrid
      label="Half hour starting at"
      options={Object.fromEntries(slots.filter(([start]) => !error || start !== choice.value))}
      error={error ?? (choice.value ? whyNotSlot(choice.value, now) : null)}
      {...choice}
    />
  );
}
