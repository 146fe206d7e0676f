import { OFFER_RADIUS_MILES } from "@recovery/common/rules/offers";
import { useIsFocused } from "expo-router";
import Radar from "lucide-react-native/icons/radar";
import { StyleSheet, View } from "react-native";

import { StateView } from "@/components/state-view";
import { Type } from "@/components/type";
import { useSteadyList } from "@/hooks/steady-list";
import { ScreenList } from "@/screens/frame/screen-list";
import { useOffers } from "@/state/offers/offers";
import { useOperator } from "@/state/session/session-store";

import { OfferCard } from "./offer-card";

const NO_OFFERS = { jobs: [], total: 0 };

export function OfferList({ header }) {
  const { homeTown, homePostcode } = useOperator();
  const { data, error, isPending, refetch } = useOffers({ isOnShow: useIsFocused() });
  const { jobs: offers, total } = data ?? NO_OFFERS;
  const { items, movedFrom, touchProps, scrollProps } = useSteadyList(offers);

  return (
    <View style={styles.fill} {...touchProps}>
      <ScreenList
        data={items}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item, index }) => <OfferCard offer={item} hasJustMoved={index >= movedFrom} />}
        initialNumToRender={4}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <StateView
            loading={isPending || offers.length > 0}
            error={error}
            onRetry={refetch}
            icon={Radar}
            title="No jobs nearby right now"
            message={`You'll get an alert when one comes up within ${OFFER_RADIUS_MILES} miles of ${homeTown ?? homePostcode}.`}
          />
        }
        ListFooterComponent={
          <Type variant="small" tone="muted" style={styles.footnote}>
            {total > offers.length ? `These are the nearest ${offers.length} of ${total} jobs.\n` : null}
            While you're online, dispatch sees roughly how far you are from a job.
          </Type>
        }
        {...scrollProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footnote: { textAlign: "center" },
});
