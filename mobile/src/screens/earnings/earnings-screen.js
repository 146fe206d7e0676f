import { formatPounds } from "@recovery/common/rules/money";
import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";

import { EarningsTotals } from "@/components/earnings-totals";
import { JobRow } from "@/components/job-row";
import { Type } from "@/components/type";
import { PagedList } from "@/screens/frame/paged-list";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { useEarnings } from "@/state/queries/earnings";

const EMPTY = {
  icon: Wallet,
  title: "Nothing earned yet",
  message: "A job's pay shows here as soon as you deliver it.",
};

function renderEntry({ item: entry }) {
  return (
    <JobRow job={entry} at={entry.earnedAt} onPress={() => router.push(`/history/${entry.jobId}`)}>
      <Type variant="heading" tone="good">
        {formatPounds(entry.amountPence)}
      </Type>
    </JobRow>
  );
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
          </>
        }
      />
    </ScreenFrame>
  );
}
