import { targetOf } from "@recovery/common/rules/job-steps";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "@/design/theme";
import { useUnpinnedTitle } from "@/screens/frame/frame-title";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { JobActionBar, JobActionExtras } from "@/screens/job/job-action-bar";
import { JobMap, WayUnderMap } from "@/screens/job/job-map";
import { useJobNotice } from "@/screens/job/job-notice";
import { PLACE_TITLES } from "@/screens/job/place-card";
import { PlaceHeadline, RaisedLiveLaneWarning } from "@/screens/job/place-headline";
import { returnToJob, useJobInHand } from "@/screens/job/use-job-in-hand";

export function JobMapScreen() {
  const job = useJobInHand();
  return job ? <FullScreenMap job={job} /> : null;
}

function FullScreenMap({ job }) {
  const { notice, aside } = useJobNotice(job);
  return (
    <ScreenFrame
      ownNotices
      back={returnToJob}
      title={PLACE_TITLES[targetOf(job).kind]}
      subtitle={aside ?? job.registration}
      scroll={false}
      footer={<JobActionBar job={job} />}
    >
      <JobMap job={job} style={styles.map} />
      <WordsUnderMap key={notice?.key} job={job} notice={notice} />
    </ScreenFrame>
  );
}

function WordsUnderMap({ job, notice }) {
  const title = useUnpinnedTitle();
  return (
    <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.wordsContent}>
      <RaisedLiveLaneWarning job={job} />
      {notice}
      <PlaceHeadline job={job} />
      <WayUnderMap job={job} />
      {title}
      <JobActionExtras job={job} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  words: { flexGrow: 0, maxHeight: "40%" },
  wordsContent: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
});
