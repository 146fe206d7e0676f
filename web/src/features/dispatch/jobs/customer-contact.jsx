import { isFinished } from "@recovery/common/rules/job-steps";
import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { SECOND, toMillis } from "@recovery/common/rules/time-spans";
import { TEXT_REASON_LABELS } from "@recovery/common/rules/timeline";
import { ExternalLink } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Fact, FactList } from "@/components/ui/fact-list";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { useNow } from "@/hooks/use-now";

import { CopyButton } from "../components/buttons";
import { PhoneLink } from "../components/links";
import { ClockTime } from "../components/times";
import { EraseCustomerButton } from "./erase-customer";

const OVERDUE_MILLIS = 30 * SECOND;

export function CustomerContact({ job }) {
  if (job.erasedAt)
    return (
      <FactList>
        <Fact label="Details erased">
          <ClockTime at={job.erasedAt} />
        </Fact>
      </FactList>
    );
  return (
    <>
      <FactList>
        <Fact label="Name">{job.customerName}</Fact>
        <Fact label="Phone">
          <PhoneLink number={job.customerPhone} />
          {!job.customerPhoneTextable && <Pill tone="warning">Landline</Pill>}
        </Fact>
      </FactList>
      <EraseCustomerButton job={job} />
      {!isFinished(job) && (
        <>
          <UntextedWarning job={job} />
          <div className="handover panel">
            <dl>
              <dt className="muted">Customer's handover code</dt>
              <dd className="spoken-code">{job.handoverCode}</dd>
            </dl>
            <div className="cluster">
              <CopyButton text={job.trackingUrl}>Copy tracking link</CopyButton>
              <Button
                href={job.trackingUrl}
                target="_blank"
                rel="noreferrer"
                icon={ExternalLink}
                aria-label="Open the tracking page"
                title="Open the tracking page"
              />
            </div>
          </div>
        </>
      )}
    </>
  );
}

/** Only the booking text carries the code and the link. */
function UntextedWarning({ job }) {
  const now = useNow(POLL_MILLIS);
  if (!job.customerPhoneTextable) {
    return (
      <Notice tone="warning" title="Read out the code">
        A landline can't take texts, so tell the customer the handover code now.
      </Notice>
    );
  }
  const booking = job.messages.findLast(({ kind }) => kind === "booking");
  const isWaiting = booking?.status === "waiting";
  if (
    !booking ||
    booking.status === "sent" ||
    (isWaiting && now - toMillis(booking.createdAt) < OVERDUE_MILLIS)
  )
    return null;
  const cause = isWaiting ? "the gateway has not taken it yet" : TEXT_REASON_LABELS[booking.reason];
  return (
    <Notice tone="warning" title="The customer has not been texted">
      The booking text has not gone{cause && `, as ${cause}`}. Send them the tracking link yourself, or read
      out the code.
    </Notice>
  );
}
