import "./tracking.css";

import { isFinished } from "@recovery/common/rules/job-steps";
import { isRough } from "@recovery/common/rules/rough-places";
import { Phone } from "lucide-react";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useClientConfig } from "@/hooks/use-client-config";

import { PickupAndTruck } from "./pickup-and-truck";
import { MoveOutcome, PositionRequest } from "./pin-correction";
import { LiveLaneWarning, SafetyAdvice } from "./safety-advice";
import { SideQuestion } from "./side-question";
import { HandoverCode, StatusCard } from "./status-card";
import { isLinkDead, useMovePickup, useSupportPhone, useTracking } from "./use-tracking";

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

  return <Recovery token={token} view={view} noSignal={noSignal} />;
}

function Recovery({ token, view, noSignal }) {
  const move = useMovePickup(token);
  const isOver = isFinished(view);
  const isAtRoadside = ROADSIDE_STATUSES.includes(view.status) && !view.strandedVehicle;
  const canMove = view.pickupMovable;
  const isPositionNeeded = canMove && isRough(view.pickupRadiusMetres);
  // The thanks stand where the question stood.
  const [wasPositionNeeded] = useState(isPositionNeeded);
  const asksFirst = isPositionNeeded || (canMove && wasPositionNeeded);
  return (
    <Frame
      firmName={view.firmName}
      phone={view.supportPhone}
      phoneDisplay={view.supportPhoneDisplay}
      isWide={!isOver}
    >
      <div className="tracking-column">
        {noSignal}
        {isAtRoadside && view.liveLane && <LiveLaneWarning />}
        {asksFirst && <MoveOutcome view={view} move={move} />}
        {isPositionNeeded && !view.pickupMovePending && <PositionRequest move={move} />}
        <StatusCard view={view} />
        {!isOver && <HandoverCode code={view.handoverCode} />}
        {canMove && !isPositionNeeded && <SideQuestion token={token} view={view} />}
      </div>
      {!isOver && (
        <PickupAndTruck view={view} move={canMove ? move : null}>
          {canMove && !asksFirst && <MoveOutcome view={view} move={move} />}
        </PickupAndTruck>
      )}
      {isAtRoadside && <SafetyAdvice />}
    </Frame>
  );
}

function EndedLink() {
  return (
    <Frame firmName={useClientConfig().firmName} phone={useSupportPhone()}>
      <section className="panel tracking-column">
        <h1>This link doesn't work</h1>
        <p className="soft">
          Look for a newer text from us and open the link in that, or ring us. A link closes when we send a
          new one, and 24 hours after a recovery ends.
        </p>
      </section>
    </Frame>
  );
}

function Frame({ firmName = "Your recovery", phone, phoneDisplay, isWide = false, children }) {
  return (
    <div className="tracking" data-wide={isWide}>
      <header className="tracking-header">
        <div>
          <strong>{firmName}</strong>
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
