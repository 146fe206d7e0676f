import { formatPounds } from "@recovery/common/rules/money";
import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";

import { JobRow } from "@/components/job-row";
import { Type } from "@/components/type";
import { PagedList } from "@/screens/frame/paged-list";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { useHistory } from "@/state/queries/history";

import { OutcomePill } from "./outcome-pill";

const EMPTY = {
  icon: ClipboardList,
  title: "No jobs yet",
  message: "Take one from Home. Each job you finish is kept here, with its photos.",
};

function renderJob({ item: job }) {
  return (
    <JobRow
      job={job}
      at={job.endedAt}
      onPress={() => router.push(`/history/${job.id}?assignmentId=${job.assignmentId}`)}
    >
      {job.owedPence ? <Type variant="heading">{formatPounds(job.owedPence)}</Type> : null}
      <OutcomePill job={job} />
    </JobRow>
  );
}

/** `back` is for a suspended operator, who has no tabs. */
export function HistoryScreen({ back = false }) {
  const list = useHistory();
  return (
    <ScreenFrame aboveTabs={!back} back={back} scroll={false} title="Jobs">
      <PagedList list={list} empty={EMPTY} keyExtractor={(job) => job.assignmentId} renderItem={renderJob} />
    </ScreenFrame>
  );
}
