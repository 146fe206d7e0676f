import { formatPounds } from "@recovery/common/rules/money";
import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";

import { ListRow } from "@/components/list-row";
import { Type } from "@/components/type";
import { useHistory } from "@/hooks/use-history";
import { PagedList } from "@/screens/frame/paged-list";
import { ScreenFrame } from "@/screens/frame/screen-frame";

import { OutcomePill } from "./outcome-pill";

const EMPTY = {
  icon: ClipboardList,
  title: "No jobs yet",
  message: "Take one from Home. Each job you finish is kept here, with its photos.",
};

function renderJob({ item: job }) {
  return (
    <ListRow
      title={`${job.make} ${job.model}`}
      lines={[`To ${job.destTown} · ${job.reference}`, formatUkDateTime(job.endedAt)]}
      onPress={() => router.push(`/history/${job.id}?assignmentId=${job.assignmentId}`)}
    >
      {job.earningsPence == null ? null : <Type variant="heading">{formatPounds(job.earningsPence)}</Type>}
      <OutcomePill outcome={job.outcome} />
    </ListRow>
  );
}

export function HistoryScreen() {
  const list = useHistory();
  return (
    <ScreenFrame aboveTabs scroll={false} title="Jobs">
      <PagedList list={list} empty={EMPTY} keyExtractor={(job) => job.assignmentId} renderItem={renderJob} />
    </ScreenFrame>
  );
}
