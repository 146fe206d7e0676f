import { describeVehicleElsewhere } from "@recovery/common/rules/custody";
import { router } from "expo-router";

import { Banner } from "@/components/banner";
import { useSettled } from "@/hooks/use-settled";
import { NoAnswerStrip, useIsBackFromCustomer } from "@/screens/contact/no-answer-strip";
import { SignalNews, useSignalNews } from "@/screens/frame/signal-strip";
import { UnreadNote } from "@/screens/job/dispatch-notes";
import { CallBackNotice } from "@/screens/support/call-back";
import { SupportOffer } from "@/screens/support/support-offer";
import { dismissNotice } from "@/state/job/job-actions";
import { moveNoticeKind, routeNoticeKinds, useNavigate } from "@/state/job/use-navigate";
import { useApproach, useJobRoads } from "@/state/roads/use-approach";
import { useCallBack } from "@/state/support/call-back";
import { useCallStore } from "@/state/support/call-store";
import { useJobFact, useUnreadNotes } from "@/state/work/active-job";

const PHOTO_SCREENS = { load: "/job/load-photos", delivery: "/job/deliver" };
/** Changes that go ahead of a note from dispatch, most urgent first. */
const URGENT_KINDS = ["liveLane", "fuelLeak", "pinMoved", "side", "pickupDetail", "stepRefused"];

/**
 * The most urgent thing to tell the operator, as the element `notice`, whose key names it. One at a time
 * leaves the map its room. `aside` is a word on the signal for the header, while something else has its place.
 */
export function useJobNotice(job) {
  const changes = useJobFact(({ notices }) => notices);
  const { warning } = useApproach(job);
  const [note] = useUnreadNotes(job);
  const isBackFromCustomer = useIsBackFromCustomer(job);
  const isBackFromSupport = useCallStore((state) => state.backFromSupport);
  const callBack = useCallBack();
  const signal = useSignalNews();
  const [urgent] = [...URGENT_KINDS, moveNoticeKind(job)].flatMap((kind) =>
    changes.filter((change) => change.kind === kind),
  );
  const refused = job.photos.find(
    ({ stage, uploadState }) => uploadState === "failed" && PHOTO_SCREENS[stage],
  );
  const showChange = (change) => change && <Change key={change.id} job={job} {...change} />;

  const notice = [
    job.vehicleElsewhere && (
      <Banner
        key="elsewhere"
        tone="danger"
        title={describeVehicleElsewhere(job.vehicleElsewhere)}
        message="Call support before you drive on."
      />
    ),
    warning && <Banner key={warning.kind} tone="danger" title={warning.headline} message={warning.advice} />,
    showChange(urgent),
    note && <UnreadNote key={note.id} job={job} note={note} />,
    showChange(changes[0]),
    isBackFromCustomer && <NoAnswerStrip key="noAnswer" job={job} />,
    callBack?.isNews && <CallBackNotice key="callBack" />,
    isBackFromSupport && <SupportOffer key="support" />,
    refused && (
      <Banner
        key="photo"
        tone="danger"
        title="A photo could not be sent"
        action={{ label: "See it", onPress: () => router.navigate(PHOTO_SCREENS[refused.stage]) }}
      />
    ),
  ].find(Boolean);
  return notice ? { notice, aside: signal?.brief } : { notice: signal && <SignalNews news={signal} /> };
}

function Change({ job, id, kind, message, detail }) {
  const { navigate } = useNavigate(job);
  const { carriageway } = useJobRoads(job);
  const isGrave = kind === "stepRefused" || (["liveLane", "fuelLeak"].includes(kind) && job[kind]);
  const needsRoute = routeNoticeKinds(job, carriageway).includes(kind);
  // A navigation app may still be leading to the old place, so on the way a move stays until there is a new route.
  const canDismiss = kind !== moveNoticeKind(job) || job.status === "arrived";
  return (
    <Banner
      tone={isGrave ? "danger" : "warning"}
      title={message}
      message={detail}
      messageLines={3}
      action={needsRoute && { label: "New route", onPress: navigate }}
      onDismiss={canDismiss && (() => dismissNotice(id))}
      disabled={!useSettled()}
    />
  );
}
