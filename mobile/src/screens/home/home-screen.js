import Moon from "lucide-react-native/icons/moon";
import { StyleSheet, View } from "react-native";

import { AppBadge } from "@/components/app-badge";
import { EarningsTotals } from "@/components/earnings-totals";
import { StateView } from "@/components/state-view";
import { Toggle } from "@/components/toggle";
import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";
import { space } from "@/design/theme";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { CurrentJobBanner } from "@/screens/job/current-job-banner";
import { CallBackNotice } from "@/screens/support/call-back";
import { useDuty } from "@/state/location/use-duty";
import { useStayAwakeOption } from "@/state/offers/use-stay-awake-option";
import { useEarnings } from "@/state/queries/earnings";
import { usePushPermission } from "@/state/session/push-permission";

import { AlertsBanner, LocationBanner } from "./home-banners";
import { OfferList } from "./offer-list";

export function HomeScreen() {
  const { online, wanted, setOnline, lacksLocation, openSettings } = useDuty();
  const push = usePushPermission();
  const [staysAwake, setStaysAwake] = useStayAwakeOption(online);
  const { totals } = useEarnings();
  const isTextLarge = useIsTextLarge();
  const lacksAlerts =
    push.status === "denied" || (online && (push.status === "undetermined" || push.silencedBy));

  async function switchDuty(next) {
    const isOnline = await setOnline(next);
    if (isOnline && push.status !== "denied") await push.request();
  }

  const summary = (
    <View style={styles.summary}>
      <CurrentJobBanner />
      <CallBackNotice />
      {lacksLocation ? <LocationBanner online={online} onOpenSettings={openSettings} /> : null}
      {lacksAlerts ? <AlertsBanner push={push} onOpenSettings={openSettings} /> : null}
      {/* Under two banners, the totals would push the first Accept off a small screen. */}
      {online && lacksLocation && lacksAlerts ? null : <EarningsTotals totals={totals} />}
      {online ? (
        <View style={styles.listHeading}>
          <Type role="heading" aria-level={1} variant="heading">
            Jobs near you
          </Type>
          <Toggle label="Keep screen on" value={staysAwake} onChange={setStaysAwake} />
        </View>
      ) : null}
    </View>
  );

  return (
    <ScreenFrame
      aboveTabs
      scroll={!online}
      headerLeft={
        <>
          {isTextLarge ? null : <AppBadge size={44} />}
          <Toggle
            framed
            label={(wanted ?? online) ? "Online" : "Offline"}
            accessibilityLabel="Online"
            value={wanted ?? online}
            busy={wanted !== null}
            onChange={switchDuty}
          />
        </>
      }
    >
      {online ? (
        <OfferList header={summary} />
      ) : (
        <>
          {summary}
          <StateView
            tone="soft"
            icon={Moon}
            title="You're offline"
            message="Turn on the switch at the top when you're ready for jobs and alerts."
          />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  listHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    marginTop: -space.xxs,
    marginBottom: -space.xs,
  },
});
