import { formatDistance } from "@recovery/common/rules/distance";
import { approximatePickupOf } from "@recovery/common/rules/offers";
import { isRough } from "@recovery/common/rules/rough-places";
import { useLocalSearchParams } from "expo-router";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { AreaMap } from "@/components/map/area-map";
import { Type } from "@/components/type";
import { useHasStreetMap } from "@/hooks/use-street-map";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { usePositionStore } from "@/services/position-store";
import { useOffer } from "@/state/offers/use-offer";

import { ClosedOffer } from "./closed-offer";
import { OfferAction } from "./offer-action";
import { OfferTimeBar } from "./offer-countdown";
import { OfferFacts } from "./offer-facts";

export function OfferScreen() {
  const { id } = useLocalSearchParams();
  const reading = useOffer(id);
  const { offer } = reading;

  if (!offer) {
    return (
      <ScreenFrame back title="Job offer">
        <ClosedOffer {...reading} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame back title="Job offer" subtitle={offer.reference} footer={<OfferAction offer={offer} />}>
      <Card strong>
        <OfferFacts offer={offer} />
        <OfferTimeBar offer={offer} />
      </Card>
      <PickupArea offer={offer} />
      <Type variant="small" tone="muted">
        {describePin(offer)}
      </Type>
    </ScreenFrame>
  );
}

function describePin({ pickupRadiusMetres }) {
  return isRough(pickupRadiusMetres)
    ? `The pickup is rough: it is known only to within ${formatDistance(pickupRadiusMetres)}. You can ring the customer once the job is yours.`
    : "The pin is approximate. You get the exact spot and the customer's number once the job is yours.";
}

function PickupArea({ offer }) {
  const fix = usePositionStore((position) => position.fix);
  const point = approximatePickupOf(offer);
  const hasStreetMap = useHasStreetMap();
  return (
    <AreaMap
      point={point}
      radiusMetres={offer.pickupRadiusMetres}
      fix={fix}
      hasStreetMap={hasStreetMap}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
});
