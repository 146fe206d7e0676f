import { Clock, PhoneCall, PhoneIncoming } from "lucide-react";

import { NumberPlate } from "@/components/ui/number-plate";
import { Pill } from "@/components/ui/pill";
import { useNow } from "@/hooks/use-now";

import { DrawerLink, PhoneLink } from "../components/links";
import { ClockTime, Elapsed } from "../components/times";
import { CallActions } from "./call-actions";
import { AccountWarning, CallJob, CallMap, CallPosition } from "./call-facts";
import { useCallSounds } from "./use-call-sounds";
import { callHeading, isCallingNow, isRinging, useWaitingCalls } from "./waiting-calls";
import "./calls-strip.css";

export function CallsStrip() {
  const calls = useWaitingCalls();
  const now = useNow();
  useCallSounds(calls, now);

  return (
    <section className="calls-strip" aria-label="Support calls">
      {calls.map((call) => (
        <CallCard key={call.id} call={call} now={now} />
      ))}
    </section>
  );
}

export function CallCard({ call, now }) {
  const isLive = isCallingNow(call, now);
  const isCallBack = call.kind === "callback";
  const heading = callHeading(call, now);
  const [Icon, urgentTone] = isLive
    ? [PhoneIncoming, "good"]
    : isCallBack
      ? [PhoneCall, "danger"]
      : [Clock, "neutral"];

  return (
    <article
      className="call-card"
      aria-label={`${heading}: ${call.operator.name}`}
      data-tone={isCallBack && call.status === "claimed" ? "info" : urgentTone}
      data-live={isLive}
    >
      <span className="call-card-icon" data-ringing={isRinging(call, now)}>
        <Icon size={22} aria-hidden />
      </span>
      <div className="call-card-text">
        <p className="cluster">
          <strong className="toned" role={isLive ? "alert" : undefined}>
            {heading}
          </strong>
          {call.earlierTries.length > 0 && <Pill tone="warning">{call.earlierTries.length + 1} tries</Pill>}
          {isCallBack && (
            <span className="soft">
              Waiting <Elapsed since={call.at} />
            </span>
          )}
          {!isCallBack && !isLive && (
            <span className="soft">
              Made at <ClockTime at={call.at} />
            </span>
          )}
        </p>
        <p className="call-card-caller cluster">
          <DrawerLink kind="call" id={call.id}>
            {call.operator.name}
          </DrawerLink>
          <PhoneLink number={call.operator.mobile} />
          <NumberPlate>{call.operator.truckPlate}</NumberPlate>
          <AccountWarning operator={call.operator} />
        </p>
        <p className="call-card-job soft">
          <CallJob call={call} />
        </p>
        {isLive && (
          <p className="muted">
            <CallPosition call={call} />
          </p>
        )}
      </div>
      <CallActions call={call} />
      {isLive && <CallMap call={call} />}
    </article>
  );
}
