import { formatPounds } from "@recovery/common/rules/money";
import {
  describeArrival,
  describeQuoteReason,
  QUOTE_STATUS_LABELS,
  quoteLapsesAt,
} from "@recovery/common/rules/quotes";
import { labelOf } from "@recovery/common/rules/typed-text";
import { formatUkDateTime, formatUkTime } from "@recovery/common/rules/uk-time";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { DetailRow } from "@/components/detail-row";
import { Pill } from "@/components/pill";
import { Type } from "@/components/type";
import { leadingWords, space } from "@/design/theme";
import { PagedList } from "@/screens/frame/paged-list";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { serverNow } from "@/services/server-clock";
import { useQuotes, useWithdrawQuote } from "@/state/queries/quotes";
import { flashToast } from "@/state/toast-store";

const STATUS_TONES = { pending: "warning", accepted: "good", declined: "danger", withdrawn: "soft" };
const UNANSWERED = "No answer yet. This list will show whether it was withdrawn once you have a signal.";
const EMPTY = {
  icon: Tag,
  title: "No quotes yet",
  message: "Some jobs on Home let you name your own price. The quotes you send are kept here.",
};

export function QuotesScreen() {
  const list = useQuotes();
  const withdrawal = useWithdrawQuote();
  const [withdrawingId, setWithdrawingId] = useState(null);
  const isAsking = list.rows.some(({ id, status }) => id === withdrawingId && status === "pending");

  function withdraw() {
    withdrawal.mutate(withdrawingId, {
      onError: (error) => flashToast(error.noSignal ? UNANSWERED : error.message),
      onSettled: () => setWithdrawingId(null),
    });
  }

  return (
    <ScreenFrame aboveTabs scroll={false} title="Quotes">
      <PagedList
        list={list}
        empty={EMPTY}
        renderItem={({ item }) => <QuoteCard quote={item} onWithdraw={() => setWithdrawingId(item.id)} />}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Withdraw this quote?"
        message="You can send another while the job is still on offer."
        confirmLabel="Yes, withdraw it"
        cancelLabel="Keep it"
        busy={withdrawal.isPending}
        onConfirm={withdraw}
        onClose={() => setWithdrawingId(null)}
      />
    </ScreenFrame>
  );
}

function QuoteCard({ quote, onWithdraw }) {
  const { make, model, destTown, reference } = quote.job;
  const reason = describeQuoteReason(quote);
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.job}>
          <Type variant="heading">
            {make} {model}
          </Type>
          <Type variant="small" tone="muted">
            To {destTown} · {reference}
          </Type>
        </View>
        <Pill
          tone={STATUS_TONES[quote.status] ?? "soft"}
          label={labelOf(QUOTE_STATUS_LABELS, quote.status)}
        />
      </View>
      {reason ? <Type tone="soft">{reason}</Type> : null}
      <DetailRow label="Your price" value={formatPounds(quote.pricePence)} />
      <DetailRow label="Arrival" value={describeArrival(quote, serverNow())} />
      <DetailRow label="Sent" value={formatUkDateTime(quote.createdAt)} />
      {quote.status === "pending" ? (
        <>
          <DetailRow label="Lapses" value={`at ${formatUkTime(quoteLapsesAt(quote))}`} />
          <Button
            variant="secondary"
            label="Withdraw"
            accessibilityLabel={`Withdraw the quote for ${make} ${model}`}
            onPress={onWithdraw}
          />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  top: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  job: leadingWords,
});
