import { isTextTrue } from "@recovery/common/rules/customer-status";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { timelineRows } from "@recovery/common/rules/timeline";
import { Send } from "lucide-react";

import { ActionButton } from "../components/buttons";
import { ClockTime } from "../components/times";
import { resendText } from "../queries/jobs";
import "./job-timeline.css";

const TEXT_TONES = { sent: "good", waiting: "warning", failed: "danger" };
const ALARMING_EVENTS = [
  "problem",
  "handedBack",
  "released",
  "cancelled",
  "expired",
  "deliveryRefused",
  "stepRefused",
  "offerHeld",
  "codeLocked",
];

function toneOf({ event, message }) {
  if (message) return TEXT_TONES[message.status] ?? "neutral";
  return ALARMING_EVENTS.includes(event.kind) ? "warning" : "info";
}

function canResend({ kind, status }, job) {
  return job.customerPhoneTextable && status !== "waiting" && isTextTrue(kind, job);
}

export function JobTimeline({ job }) {
  return (
    <ol className="timeline bare-list">
      {timelineRows(job).map((row) => (
        <li key={row.id} data-tone={toneOf(row)}>
          {row.message ? (
            <TextRow row={row} canResend={canResend(row.message, job)} />
          ) : (
            <p>
              <strong>{row.sentence}</strong>
              <span className="timeline-meta muted">
                <ClockTime at={row.at} />
                {row.event.actorName && ` · ${row.event.actorName}`}
              </span>
            </p>
          )}
        </li>
      ))}
    </ol>
  );
}

/** A failed text starts open, since sending it again is the thing to do. */
function TextRow({ row: { sentence, at, message }, canResend }) {
  return (
    <details open={message.status === "failed"}>
      <summary>
        {sentence}
        <span className="timeline-meta muted">
          <ClockTime at={at} />
          {message.to && ` · to ${formatPhoneNumber(message.to)}`}
        </span>
      </summary>
      <blockquote>{message.text}</blockquote>
      {canResend && (
        <ActionButton icon={Send} action={() => resendText(message.id)} done="A new text is in the timeline">
          Send again
        </ActionButton>
      )}
    </details>
  );
}
