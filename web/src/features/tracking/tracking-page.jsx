import "./tracking.css";

import { customerStatus } from "@recovery/common/rules/customer-status";
import { Phone } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { PickupAndTruck } from "./pickup-and-truck";
import { LiveLaneWarning, SafetyAdvice } from "./safety-advice";
import { HandoverCode, StatusCard } from "./status-card";
import { isLinkDead, useSupportPhone, useTracking } from "./use-tracking";

const ROADSIDE_STATUSES = ["open", "expired", "accepted", "enRoute", "arrived", "handedBack"];

export function TrackingPage({ token, firstView }) {
  const { data: view, error } = useTracking(token, firstView);
  if (isLinkDead(error)) return <EndedLink />;

  const noSignal = error && (
    <Notice tone="warning" title="No signal">
      {view && "This may be out of date. "}We keep trying, and the page will update by itself.
    </Notice>
  );
  if (!view) return <Frame>{noSignal || <h1>Loading your recovery…</h1>}</Frame>;

  const { isOver } = customerStatus(view);
  const isAtRoadside = ROADSIDE_STATUSES.includes(view.status);
  return (
    <Frame phone={view.supportPhone} phoneDisplay={view.supportPhoneDisplay} isWide={!isOver}>
      <div className="tracking-column">
        {noSignal}
        {isAtRoadside && view.liveLane && <LiveLaneWarning />}
        <StatusCard view={view} />
        {!isOver && <HandoverCode code={view.handoverCode} />}
      </div>
      {!isOver && <PickupAndTruck token={token} view={view} />}
      {isAtRoadside && <SafetyAdvice />}
    </Frame>
  );
}

function EndedLink() {
  return (
    <Frame phone={useSupportPhone()}>
      <section className="panel tracking-column">
        <h1>This link doesn't work</h1>
        <p className="soft">
          Links close 24 hours after a recovery ends. If yours is still going, open the link in our latest
          text, or call us.
        </p>
      </section>
    </Frame>
  );
}

function Frame({ phone, phoneDisplay, isWide = false, children }) {
  return (
    <div className="tracking" data-wide={isWide}>
      <header className="tracking-header">
        <div>
          <strong>Vehicle Recovery</strong>
          <p className="muted">{phoneDisplay ? `24 hours: ${phoneDisplay}` : "Open 24 hours"}</p>
        </div>
        {phone && (
          <Button variant="primary" icon={Phone} href={`tel:${phone}`}>
            Call us
          </Button>
        )}
      </header>
      <main className="tracking-main">{children}</main>
    </div>
  );
}
