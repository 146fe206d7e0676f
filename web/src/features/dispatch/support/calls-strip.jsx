import { countOf } from "@recovery/common/rules/typed-text";
import { Clock, PhoneCall, PhoneIncoming } from "lucide-react";

import { NumberPlate } from "@/components/ui/number-plate";
import { Pill } from "@/components/ui/pill";
import { useNow } from "@/hooks/use-now";

import { DrawerLink, PhoneLink } from "../components/links";
import { SteadyList } from "../components/steady-list";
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
  const live = calls.filter((call) => isCallingNow(call, now));
  const waiting = calls.filter((call) => !live.includes(call));
  const callBacks = waiting.filter(({ kind }) => kind === "callback").length;
  const counts = [
    live.length > 0 && `${live.length} calling now`,
    callBacks > 0 && `${countOf(callBacks, "call back")} waiting`,
    waiting.length > callBacks && countOf(waiting.length - callBacks, "earlier call"),
  ].filter(Boolean);
  // A map takes the room of two cards. The caller's name opens it in the drawer.
  const hasRoomForMap = live.length === 1 && waiting.length <= 1;
  const drawCard = (call) => <CallCard call={call} now={now} hasRoomForMap={hasRoomForMap} />;

  // Each list scrolls by itself, so live calls never push the call backs out of view.
  return (
    <section className="calls-strip" aria-label="Support calls">
      {calls.length > 1 && (
        <p className="calls-count" role="status">
          {counts.join(" · ")}
        </p>
      )}
      <SteadyList className="calls-list calls-live" items={live}>
        {drawCard}
      </SteadyList>
      <SteadyList className="calls-list" items={waiting}>
        {drawCard}
      </SteadyList>
    </section>
  );
}

function CallCard({ call, now, hasRoomForMap }) {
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
      {isLive && hasRoomForMap && <CallMap call={call} />}
    </article>
  );
}
