import { formatPounds } from "@recovery/common/rules/money";
import { timelineRows } from "@recovery/common/rules/timeline";
import { router } from "expo-router";
import Truck from "lucide-react-native/icons/truck";
import { memo, useDeferredValue, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { Timeline } from "@/components/timeline";
import { useIsTextLarge } from "@/design/large-text";
import { space } from "@/design/theme";
import { useUnpinnedTitle } from "@/screens/frame/frame-title";
import { screenContent, ScreenFrame } from "@/screens/frame/screen-frame";
import { ArrivalCard } from "@/screens/job/arrival-card";
import { ReadNotesCard } from "@/screens/job/dispatch-notes";
import { HazardPills } from "@/screens/job/hazard-pills";
import { HeldVehicle } from "@/screens/job/held-vehicle";
import { JobActionBar, JobActionExtras } from "@/screens/job/job-action-bar";
import { JobEnding } from "@/screens/job/job-ending";
import { JobMap, WayUnderMap } from "@/screens/job/job-map";
import { JobMenu } from "@/screens/job/job-menu";
import { useJobNotice } from "@/screens/job/job-notice";
import { JobStepper } from "@/screens/job/job-stepper";
import { LocationWarning } from "@/screens/job/location-warning";
import { PinHereButton } from "@/screens/job/pin-here-button";
import { PlaceCard } from "@/screens/job/place-card";
import { PlaceHeadline, RaisedLiveLaneWarning } from "@/screens/job/place-headline";
import { TripCard } from "@/screens/job/trip-card";
import { VehicleCard } from "@/screens/job/vehicle-card";
import { useKeepAwake } from "@/services/keep-awake";
import { hasEta } from "@/state/job/job-actions";
import { useActiveJob } from "@/state/work/active-job";

// Enough of the next card shows to read its first line.
const PEEK = 56;
const TALLEST_GLANCE = 500;
const LEAST_MAP_SHARE = 0.41;
const SMALLEST_MAP = 190;
const SHORT_SCREEN = 740;

export function ActiveJobScreen() {
  const { job, ending, custody } = useActiveJob();
  const [chosenId, choose] = useState(null);
  useKeepAwake(Boolean(job));
  if (ending && !ending.vehicleOnTruck) {
    return <JobEnding key={ending.jobId} ending={ending} hasMore={Boolean(job ?? custody[0])} />;
  }

  // A vehicle still on the truck comes before a new job, until the operator chooses otherwise.
  const vehicle = chosenId === job?.id ? null : (custody.find(({ jobId }) => jobId === chosenId) ?? ending);
  const otherWork = <OtherWork shownId={vehicle?.jobId ?? job?.id} onChoose={choose} />;
  if (vehicle) {
    return (
      <HeldVehicle key={vehicle.jobId} vehicle={vehicle}>
        {otherWork}
      </HeldVehicle>
    );
  }
  return job ? <ActiveJob job={job} otherWork={otherWork} /> : null;
}

function OtherWork({ shownId, onChoose }) {
  const { job, custody } = useActiveJob();
  const work = custody.map(({ jobId, reference, registration }) => {
    return { id: jobId, reference, title: `${registration ?? "Another vehicle"} is still on your truck` };
  });
  if (job) work.push({ id: job.id, reference: job.reference, title: "You also have a new job" });
  return work
    .filter(({ id }) => id !== shownId)
    .map(({ id, reference, title }) => (
      <Banner
        key={id}
        tone="warning"
        icon={Truck}
        title={title}
        action={{ label: "Open", accessibilityLabel: `Open job ${reference}`, onPress: () => onChoose(id) }}
      />
    ));
}

function ActiveJob({ job, otherWork }) {
  const { notice, aside } = useJobNotice(job);
  return (
    <ScreenFrame
      ownNotices
      title="Active job"
      subtitle={`${job.reference} · ${aside ?? formatPounds(job.earningsPence)}`}
      headerLeft={<JobMenu job={job} />}
      scroll={false}
      footer={<JobActionBar job={job} />}
    >
      <JobDetails job={job} notice={notice} otherWork={otherWork} />
    </ScreenFrame>
  );
}

function JobDetails({ job, notice, otherWork }) {
  const title = useUnpinnedTitle();
  const scroller = useRef(null);
  const [height, setHeight] = useState(0);
  const screenHeight = useWindowDimensions().height;
  const hasArrived = job.status === "arrived";
  const leastMap = useIsTextLarge() || hasArrived ? SMALLEST_MAP : Math.round(screenHeight * LEAST_MAP_SHARE);
  // On the way the wide button names the next step, and a short screen needs the room for the map.
  const isStepperFirst = hasArrived || screenHeight >= SHORT_SCREEN;
  const topic = `${job.status} ${notice?.key ?? ""}`;
  const shownTopic = useRef(topic);
  // The cards are below the fold, so the pin and the next step are drawn first and never wait for them.
  const settledJob = useDeferredValue(job, null);

  // A new step or notice changes what stands at the top.
  useEffect(() => {
    if (shownTopic.current !== topic) scroller.current.scrollTo({ y: 0 });
    shownTopic.current = topic;
  }, [topic]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContent}
    >
      <RaisedLiveLaneWarning job={job} />
      <View style={[styles.atAGlance, { minHeight: Math.min(height - PEEK, TALLEST_GLANCE) }]}>
        {notice}
        {title}
        {isStepperFirst ? <JobStepper job={job} /> : null}
        <JobMap
          job={job}
          onFullScreen={() => router.navigate("/job/map")}
          style={[styles.map, { minHeight: leastMap }]}
        />
        <PlaceHeadline job={job} />
        <HazardPills job={job} />
        <WayUnderMap job={job} />
        {hasArrived ? <PinHereButton job={job} /> : null}
        {notice?.key ? null : <LocationWarning job={job} />}
      </View>
      <JobActionExtras job={job} />
      {otherWork}
      {settledJob ? <JobCards job={settledJob} withStepper={!isStepperFirst} /> : null}
    </ScrollView>
  );
}

const markUnsent = (row) => (row.event?.queued ? { ...row, note: "Not sent yet" } : row);

const JobCards = memo(function JobCards({ job, withStepper }) {
  return (
    <>
      {hasEta(job) ? <ArrivalCard job={job} /> : null}
      <ReadNotesCard job={job} />
      <VehicleCard job={job} />
      <PlaceCard job={job} />
      {job.status === "enRoute" ? <PinHereButton job={job} /> : null}
      <TripCard job={job} />
      <Card title="Timeline">
        {withStepper ? <JobStepper job={job} /> : null}
        <Timeline rows={timelineRows(job).map(markUnsent)} />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  atAGlance: { gap: space.xs },
  map: { flexGrow: 1 },
});
