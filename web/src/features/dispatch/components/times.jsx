import { formatAge, formatCountdown, formatSpan, toMillis } from "@recovery/common/rules/time-spans";
import { formatUkDate, formatUkDateTime, formatUkTime } from "@recovery/common/rules/uk-time";

import { useNow } from "@/hooks/use-now";
import { serverNow } from "@/services/http";

// Each of these reads the clock itself, so that a tick redraws only its own text.

export function Age({ of }) {
  return (
    <time dateTime={of} title={formatUkDateTime(of)}>
      {formatAge(of, useNow())}
    </time>
  );
}

export function Elapsed({ since }) {
  return formatSpan(useNow() - toMillis(since));
}

export function Countdown({ to }) {
  return formatCountdown(toMillis(to) - useNow());
}

/** The UK time, with the date unless it is today's. */
export function ClockTime({ at }) {
  const isToday = formatUkDate(at) === formatUkDate(serverNow());
  return <time dateTime={at}>{isToday ? formatUkTime(at) : formatUkDateTime(at)}</time>;
}
