import { TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { formatPounds } from "@recovery/common/rules/money";
import { describeArrival, describeQuoteReason, QUOTE_STATUS_LABELS } from "@recovery/common/rules/quotes";
import { labelOf } from "@recovery/common/rules/typed-text";

import { Pill } from "@/components/ui/pill";
import { TwoLines } from "@/components/ui/table";
import { serverNow } from "@/services/http";

import { ActionButton } from "../components/buttons";
import { DrawerLink } from "../components/links";
import { SteadyList } from "../components/steady-list";
import { acceptQuote, declineQuote } from "../queries/jobs";

export function JobQuotes({ quotes }) {
  if (quotes.length === 0) return <p className="muted">No operator has quoted.</p>;
  return (
    <SteadyList items={quotes}>
      {(quote) => (
        <div className="panel cluster" data-align="apart">
          <QuoteOperator quote={quote} />
          <QuoteTerms quote={quote} />
          <QuoteDecision quote={quote} />
        </div>
      )}
    </SteadyList>
  );
}

export function QuoteOperator({ quote: { operatorId, operator } }) {
  return (
    <TwoLines detail={`${labelOf(TRUCK_TYPE_LABELS, operator.truckType)} · ${operator.truckPlate}`}>
      <DrawerLink kind="operator" id={operatorId}>
        {operator.name}
      </DrawerLink>
    </TwoLines>
  );
}

export function QuoteTerms({ quote }) {
  return (
    <TwoLines detail={`there ${describeArrival(quote, serverNow())}`}>
      <strong>{formatPounds(quote.pricePence)}</strong>
    </TwoLines>
  );
}

/** Accept and Decline while the quote is pending, and its outcome afterwards. */
export function QuoteDecision({ quote }) {
  const { id, status, operator, job, pricePence } = quote;
  if (status !== "pending") {
    return (
      <TwoLines detail={describeQuoteReason(quote)}>
        <Pill tone={status === "accepted" ? "good" : "neutral"}>{labelOf(QUOTE_STATUS_LABELS, status)}</Pill>
      </TwoLines>
    );
  }
  const subject = `${operator.name}'s quote of ${formatPounds(pricePence)}`;
  return (
    <div className="cluster" data-align="end">
      {operator.busy && <span className="muted">On another job</span>}
      <ActionButton
        variant="primary"
        aria-label={`Accept ${subject}`}
        disabled={operator.busy}
        action={() => acceptQuote(id)}
        done={`Job ${job.reference} given to ${operator.name}`}
      >
        Accept
      </ActionButton>
      <ActionButton
        variant="quiet"
        aria-label={`Decline ${subject}`}
        action={() => declineQuote(id)}
        done="Quote declined"
      >
        Decline
      </ActionButton>
    </div>
  );
}
