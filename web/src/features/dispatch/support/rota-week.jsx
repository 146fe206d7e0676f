import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { formatMinuteOfDay, MINUTES_PER_DAY, rotaSpans, supportPhoneAt } from "@recovery/common/rules/rota";
import { ukWeekPosition, WEEKDAY_NAMES } from "@recovery/common/rules/uk-time";

import { Pill } from "@/components/ui/pill";
import { useNow } from "@/hooks/use-now";

import "./rota-week.css";

const TONES = ["neutral", "info", "warning", "good", "danger"];
const SCALE_MINUTES = [0, 6, 12, 18, 24].map((hour) => hour * 60);

const shareOfDay = (minutes) => `${(minutes / MINUTES_PER_DAY) * 100}%`;

/** Who takes calls now, and through the week. The week previews a `draft` that is not yet saved. */
export function RotaWeek({ saved, draft }) {
  const now = useNow();
  const today = ukWeekPosition(now);
  const shown = draft ?? saved;
  const phones = [...new Set([shown.phone, ...shown.rota.map((row) => row.phone)])];
  const toneOf = (phone) => TONES[phones.indexOf(phone) % TONES.length];

  return (
    <section className="rota-week panel" aria-label="Who takes calls">
      <div className="stack">
        <p className="rota-now">
          <span className="muted">Taking calls now</span>{" "}
          <strong>{formatPhoneNumber(supportPhoneAt(saved, now))}</strong>
        </p>
        <div className="cluster">
          {phones.map((phone) => (
            <Pill key={phone} tone={toneOf(phone)}>
              {formatPhoneNumber(phone)}
              {phone === shown.phone && " · main"}
            </Pill>
          ))}
        </div>
        {draft && <p className="muted">The week shows your changes, which are not saved yet.</p>}
      </div>
      <div className="rota-days">
        {WEEKDAY_NAMES.map((day, index) => (
          <div key={day} className="rota-day">
            <span className="muted">{day}</span>
            <div className="rota-track">
              <ul className="bare-list" aria-label={day}>
                {rotaSpans(shown, index + 1).map((span) => (
                  <Span key={span.from} span={span} tone={toneOf(span.phone)} />
                ))}
              </ul>
              {today.weekday === index + 1 && (
                <span className="rota-needle" style={{ left: shareOfDay(today.minute) }} />
              )}
            </div>
          </div>
        ))}
        <div className="rota-scale muted" aria-hidden>
          {SCALE_MINUTES.map((minute) => (
            <span key={minute}>{formatMinuteOfDay(minute)}</span>
          ))}
        </div>
      </div>
    </section>
  );
}

function Span({ span: { from, to, phone }, tone }) {
  const hours = `${formatMinuteOfDay(from)} to ${formatMinuteOfDay(to)}`;
  const number = formatPhoneNumber(phone);
  return (
    <li data-tone={tone} title={`${hours}: ${number}`} style={{ width: shareOfDay(to - from) }}>
      <span className="unseen">{hours}: </span>
      <span className="rota-number">{number}</span>
    </li>
  );
}
