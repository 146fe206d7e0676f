import { formatPounds } from "@recovery/common/rules/money";
import { formatAge } from "@recovery/common/rules/time-spans";
import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";

import { EarningsTotals } from "@/components/earnings-totals";
import { JobRow } from "@/components/job-row";
import { Pill } from "@/components/pill";
import { Type } from "@/components/type";
import { PagedList } from "@/screens/frame/paged-list";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { useEarnings } from "@/state/queries/earnings";
import { flashToast } from "@/state/toast-store";

const EMPTY = {
  icon: Wallet,
  title: "Nothing earned yet",
  message: "A job's pay shows here as soon as you deliver it.",
};

function openJob({ jobId, assignmentId, isUnsent }) {
  if (isUnsent) flashToast("Its record opens once the delivery has been sent");
  else router.push(`/history/${jobId}${assignmentId ? `?assignmentId=${assignmentId}` : ""}`);
}

function renderEntry({ item: entry }) {
  const note = entry.kind === "payLine" ? entry.reason : null;
  return (
    <JobRow job={entry} at={entry.earnedAt} note={note} onPress={() => openJob(entry)}>
      <Type variant="heading" tone={entry.amountPence < 0 ? "warning" : "good"}>
        {formatPounds(entry.amountPence)}
      </Type>
      {entry.isUnsent ? <Pill tone="warning" label="Waiting to send" /> : null}
    </JobRow>
  );
}

function describeAge({ data, dataUpdatedAt }) {
  if (!data) return "Your totals haven't loaded.";
  return `Last updated ${formatAge(dataUpdatedAt, Date.now())}.`;
}

/** `back` is for a suspended operator, who has no tabs. */
export function EarningsScreen({ back = false }) {
  const list = useEarnings();
  return (
    <ScreenFrame aboveTabs={!back} back={back} scroll={false} title="Earnings">
      <PagedList
        list={list}
        empty={EMPTY}
        renderItem={renderEntry}
        header={
          <>
            <EarningsTotals large totals={list.totals} />
            <Type variant="small" tone="muted">
              In UK time. Weeks run Monday to Sunday.
            </Type>
            {list.query.isError ? (
              <Type variant="small" tone="warning">
                {describeAge(list.query)}
              </Type>
            ) : null}
          </>
        }
      />
    </ScreenFrame>
  );
}
