import { formatUkTime } from "@recovery/common/rules/uk-time";
import MessageSquareText from "lucide-react-native/icons/message-square-text";

import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { DetailRow } from "@/components/detail-row";
import { useSettled } from "@/hooks/use-settled";
import { acknowledgeNote } from "@/state/job/job-actions";
import { useJobWrite } from "@/state/job/use-job-write";
import { useUnreadNotes } from "@/state/work/active-job";

export function UnreadNote({ job, note }) {
  const { run } = useJobWrite();
  return (
    <Banner
      icon={MessageSquareText}
      title={note.reportId ? "Answer from dispatch" : "Note from dispatch"}
      message={note.text}
      action={{ label: "Got it", onPress: () => run(() => acknowledgeNote(job, note.id)) }}
      disabled={!useSettled()}
    />
  );
}

/** The notes that have been read, since a gate code is needed long after it is sent. */
export function ReadNotesCard({ job }) {
  const unread = useUnreadNotes(job);
  const read = job.dispatchNotes?.filter((note) => !unread.includes(note));
  if (!read?.length) return null;
  return (
    <Card title="From dispatch">
      {read.map(({ id, at, text }) => (
        <DetailRow key={id} label={formatUkTime(at)} value={text} />
      ))}
    </Card>
  );
}
