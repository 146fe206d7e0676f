import { formatMiles } from "@recovery/common/rules/distance";
import { formatPounds } from "@recovery/common/rules/money";
import { isRough } from "@recovery/common/rules/rough-places";
import Flag from "lucide-react-native/icons/flag";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";

import { Type } from "@/components/type";
import { colours, leadingWords, radii, space } from "@/design/theme";

import { OfferCountdown } from "./offer-countdown";
import { OfferMarks } from "./offer-marks";

export function describeTrip({ tripMiles, tripStraightLine }) {
  return `${formatMiles(tripMiles)}${tripStraightLine ? " straight line" : ""}`;
}

/** All that an offer says. `brief` cuts a long condition short, for a card in a list. */
export function OfferFacts({ offer, brief = false }) {
  return (
    <View style={styles.facts}>
      <View style={styles.top}>
        <View style={styles.vehicle}>
          <Type variant="heading">
            {offer.make} {offer.model}
          </Type>
          <Type variant="small" tone="soft" numberOfLines={brief ? 2 : undefined}>
            {offer.condition}
          </Type>
        </View>
        <View style={styles.price}>
          <Type variant="heading" tone="info">
            {offer.type === "quote" ? "Quote" : formatPounds(offer.earningsPence)}
          </Type>
        </View>
      </View>
      <View style={styles.route}>
        <View style={styles.pickup}>
          <Leg
            icon={MapPin}
            colour={colours.good}
            lead={formatMiles(offer.pickupMiles)}
            rest={`to ${offer.pickupTown ?? "pickup"}`}
          />
          <OfferCountdown expiresAt={offer.offerExpiresAt} />
        </View>
        <Leg
          icon={Flag}
          colour={colours.violetSoft}
          lead={offer.destTown}
          rest={`${isRough(offer.destRadiusMetres) ? "(rough) " : ""}· ${describeTrip(offer)}`}
        />
      </View>
      <OfferMarks offer={offer} />
    </View>
  );
}

function Leg({ icon: Icon, colour, lead, rest }) {
  return (
    <View style={styles.leg}>
      <Icon color={colour} size={16} />
      <Type variant="small" tone="soft" style={styles.legWords}>
        <Type variant="strong">{lead}</Type> {rest}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.xs },
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: space.xs },
  vehicle: leadingWords,
  price: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colours.cyanWash,
  },
  route: { gap: space.xxs },
  pickup: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xxs,
  },
  leg: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.xs },
  legWords: { flexShrink: 1 },
});
