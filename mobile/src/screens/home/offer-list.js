import { OFFER_RADIUS_MILES } from "@recovery/common/rules/offers";
import { useIsFocused } from "expo-router";
import Radar from "lucide-react-native/icons/radar";
import { StyleSheet, View } from "react-native";

import { LiveList } from "@/components/live-list";
import { StateView } from "@/components/state-view";
import { Type } from "@/components/type";
import { space } from "@/design/theme";
import { useSteadyList } from "@/hooks/steady-list";
import { screenContent } from "@/screens/frame/screen-frame";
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
      <LiveList
        data={items}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <OfferCard offer={item} hasJustMoved={index >= movedFrom} />
          </View>
        )}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.row}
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
  // Rows bring their own spacing: a list whose window ends in a gap between two rows draws all the rest.
  content: { ...screenContent, gap: 0 },
  row: { paddingBottom: space.sm },
  footnote: { textAlign: "center" },
});
