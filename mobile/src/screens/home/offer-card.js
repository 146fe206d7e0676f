import { router } from "expo-router";
import { memo } from "react";
import { Pressable, StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { pressedStyle } from "@/design/theme";
import { OfferAction } from "@/screens/offer/offer-action";
import { OfferFacts } from "@/screens/offer/offer-facts";

/** Memoised, so that a poll redraws only the offers that changed. */
export const OfferCard = memo(function OfferCard({ offer, hasJustMoved }) {
  return (
    <Card strong style={hasJustMoved && styles.ignoresTaps}>
      <Pressable
        role="link"
        accessibilityHint="Opens the offer, with a map"
        onPress={() => router.push(`/offer/${offer.id}`)}
        style={({ pressed }) => pressed && pressedStyle}
      >
        <OfferFacts brief offer={offer} />
      </Pressable>
      <OfferAction offer={offer} />
    </Card>
  );
});

const styles = StyleSheet.create({
  ignoresTaps: { pointerEvents: "none" },
});
