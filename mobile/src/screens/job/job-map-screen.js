import { targetOf } from "@recovery/common/rules/job-steps";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "@/design/theme";
import { UnpinnedNoAnswer } from "@/screens/contact/contact-extras";
import { useUnpinnedTitle } from "@/screens/frame/frame-title";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { JobActionBar, JobActionExtras } from "@/screens/job/job-action-bar";
import { JobMap, WayUnderMap } from "@/screens/job/job-map";
import { JobNotices } from "@/screens/job/job-notices";
import { PLACE_TITLES } from "@/screens/job/place-card";
import { PlaceHeadline, RaisedLiveLaneWarning } from "@/screens/job/place-headline";
import { returnToJob, useJobInHand } from "@/screens/job/use-job-in-hand";
import { useActiveJob } from "@/state/work/active-job";

export function JobMapScreen() {
  const job = useJobInHand();
  if (!job) return null;
  return (
    <ScreenFrame
      back={returnToJob}
      title={PLACE_TITLES[targetOf(job).kind]}
      subtitle={job.registration}
      scroll={false}
      footer={<JobActionBar job={job} />}
    >
      <JobMap job={job} style={styles.map} />
      <WordsUnderMap job={job} />
    </ScreenFrame>
  );
}

function WordsUnderMap({ job }) {
  const { notices } = useActiveJob();
  const title = useUnpinnedTitle();
  return (
    <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.wordsContent}>
      <RaisedLiveLaneWarning job={job} />
      <UnpinnedNoAnswer job={job} />
      <JobNotices job={job} notices={notices} />
      <PlaceHeadline job={job} />
      <WayUnderMap job={job} />
      {title}
      <JobActionExtras job={job} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  words: { flexGrow: 0, maxHeight: "42%" },
  wordsContent: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
});
