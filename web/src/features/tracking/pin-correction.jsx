import { LocateFixed, MapPin } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useClientConfig } from "@/hooks/use-client-config";
import { findMyPosition } from "@/services/find-my-position";

// Browsers give no position to a page served over plain HTTP.
const canShare = window.isSecureContext;

/** What came of the customer's last try at moving the pin. `move` is from `useMovePickup`, here and below. */
export function MoveOutcome({ view, move }) {
  if (move.error)
    return <Notice tone="danger">{Object.values(move.error.fields ?? {})[0] ?? move.error.message}</Notice>;
  if (view.pickupMovePending) {
    return (
      <Notice title="Our team is checking the new place">
        The pin stays where it is until they confirm it.
      </Notice>
    );
  }
  if (view.pickupMoveDeclined)
    return <Notice tone="warning">We kept the original place. Call us if it is wrong.</Notice>;
  return (
    move.data === "moved" && (
      <Notice tone="good" title="Pickup moved">
        Your driver will come to the new pin.
      </Notice>
    )
  );
}

export function PositionRequest({ move }) {
  return (
    <section className="panel tracking-column tracking-question" data-tone="warning">
      <h2>Where exactly is the vehicle?</h2>
      <p className="soft">
        We only have a rough place.{" "}
        {canShare
          ? "Share your position only if you are with the vehicle. If not, call us."
          : "Call us to say where it is."}
      </p>
      {canShare && (
        <Button
          variant="primary"
          icon={LocateFixed}
          busy={move.isPending}
          onClick={() => move.mutate(findMyPosition)}
        >
          Share my position
        </Button>
      )}
    </section>
  );
}

export function PinCorrection({ move, isPickupRough, isWithVehicle, onWithVehicle, draft, onDraftDone }) {
  const { hasStreetMap } = useClientConfig();
  const send = (findPoint) => move.mutate(findPoint, { onSuccess: onDraftDone });
  // A rough pickup's position is asked for at the top of the page, which leaves only the map to offer.
  if (isPickupRough && !hasStreetMap) return null;

  return (
    <section className="panel tracking-column">
      <h2>Is the pin in the right place?</h2>
      {!canShare && !hasStreetMap ? (
        <p className="soft">If it isn't, call us and we will move it.</p>
      ) : !isWithVehicle ? (
        <>
          {/* The person who booked is often at home, and their position would send the truck there. */}
          <p className="soft">If you are with the vehicle, you can show the driver exactly where it is.</p>
          <Button onClick={onWithVehicle}>I'm with the vehicle</Button>
        </>
      ) : draft ? (
        <div className="tracking-choices">
          <Button variant="primary" icon={MapPin} busy={move.isPending} onClick={() => send(() => draft)}>
            Move the pickup here
          </Button>
          <Button onClick={onDraftDone}>Leave it as it was</Button>
        </div>
      ) : !canShare || isPickupRough ? (
        <p className="soft">Drag the pin on the map. Stay somewhere safe while you do.</p>
      ) : (
        <>
          <p className="soft">
            Share your phone's position{hasStreetMap && ", or drag the pin on the map"}. Stay somewhere safe
            while you do.
          </p>
          <Button icon={LocateFixed} busy={move.isPending} onClick={() => send(findMyPosition)}>
            Share my position
          </Button>
        </>
      )}
    </section>
  );
}
