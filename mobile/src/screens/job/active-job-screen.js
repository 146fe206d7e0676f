import { formatPounds } from "@recovery/common/rules/money";
import { timelineRows } from "@recovery/common/rules/timeline";
import { router } from "expo-router";
import { memo, useDeferredValue, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { Timeline } from "@/components/timeline";
import { useIsTextLarge } from "@/design/large-text";
import { space } from "@/design/theme";
import { UnpinnedNoAnswer } from "@/screens/contact/contact-extras";
import { useUnpinnedTitle } from "@/screens/frame/frame-title";
import { screenContent, ScreenFrame } from "@/screens/frame/screen-frame";
import { HazardPills } from "@/screens/job/hazard-pills";
import { JobActionBar, JobActionExtras } from "@/screens/job/job-action-bar";
import { JobEnding } from "@/screens/job/job-ending";
import { JobMap, WayUnderMap } from "@/screens/job/job-map";
import { JobMenu } from "@/screens/job/job-menu";
import { JobNotices } from "@/screens/job/job-notices";
import { JobStepper } from "@/screens/job/job-stepper";
import { LocationWarning } from "@/screens/job/location-warning";
import { PlaceCard } from "@/screens/job/place-card";
import { PlaceHeadline, RaisedLiveLaneWarning } from "@/screens/job/place-headline";
import { TripCard } from "@/screens/job/trip-card";
import { VehicleCard } from "@/screens/job/vehicle-card";
import { useKeepAwake } from "@/services/keep-awake";
import { useCallStore } from "@/state/support/call-store";
import { useActiveJob } from "@/state/work/active-job";

// Enough of the next card shows to say that there is more below.
const PEEK = 56;
const TALLEST_GLANCE = 480;
const SMALLEST_MAP = 190;

export function ActiveJobScreen() {
  const { job, ending, notices } = useActiveJob();
  useKeepAwake(Boolean(job));
  // A vehicle still on the truck from the last job comes before a new one.
  if (ending) return <JobEnding key={ending.jobId} ending={ending} />;
  if (!job) return null;
  return (
    <ScreenFrame
      title="Active job"
      subtitle={`${job.reference} · ${formatPounds(job.earningsPence)}`}
      headerLeft={<JobMenu job={job} />}
      scroll={false}
      footer={<JobActionBar job={job} />}
    >
      <JobDetails job={job} notices={notices} />
    </ScreenFrame>
  );
}

function JobDetails({ job, notices }) {
  const title = useUnpinnedTitle();
  const scroller = useRef(null);
  const [height, setHeight] = useState(0);
  const isBackFromCall = useCallStore((state) => Boolean(state.backFromCustomer));
  const asksNoAnswer = useIsTextLarge() && isBackFromCall;
  const topic = `${job.status} ${notices.at(-1)?.id} ${asksNoAnswer}`;
  const shownTopic = useRef(topic);
  // The cards are below the fold, so the pin and the next step are drawn first and never wait for them.
  const settledJob = useDeferredValue(job, null);

  // A new step, notice or question changes what stands at the top.
  useEffect(() => {
    if (shownTopic.current !== topic) scroller.current.scrollTo({ y: 0 });
    shownTopic.current = topic;
  }, [topic]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={screenContent}
    >
      <RaisedLiveLaneWarning job={job} />
      <UnpinnedNoAnswer job={job} />
      {title}
      <View style={[styles.atAGlance, { minHeight: Math.min(height - PEEK, TALLEST_GLANCE) }]}>
        <JobStepper job={job} />
        <JobNotices job={job} notices={notices} />
        <JobMap job={job} onFullScreen={() => router.navigate("/job/map")} style={styles.map} />
        <PlaceHeadline job={job} />
        <HazardPills job={job} />
        <WayUnderMap job={job} />
        <LocationWarning job={job} />
      </View>
      <JobActionExtras job={job} />
      {settledJob ? <JobCards job={settledJob} /> : null}
    </ScrollView>
  );
}

const JobCards = memo(function JobCards({ job }) {
  return (
    <>
      <VehicleCard job={job} />
      <PlaceCard job={job} />
      <TripCard job={job} />
      <Card title="Timeline">
        <Timeline rows={timelineRows(job)} />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  atAGlance: { gap: space.xs },
  map: { flexGrow: 1, minHeight: SMALLEST_MAP },
});
