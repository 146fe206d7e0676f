import { LocateFixed, MapPin } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useClientConfig } from "@/hooks/use-client-config";
import { findMyPosition } from "@/services/find-my-position";

import { useMovePickup } from "./use-tracking";

export function PinCorrection({ token, isPending, isWithVehicle, onWithVehicle, draft, onDraftDone }) {
  const { hasStreetMap } = useClientConfig();
  const move = useMovePickup(token);
  const send = (findPoint) => move.mutate(findPoint, { onSuccess: onDraftDone });
  // Browsers give no position to a page served over plain HTTP.
  const canShare = window.isSecureContext;

  return (
    <section className="panel tracking-column">
      <h2>Is the pin in the right place?</h2>
      {move.error && (
        <Notice tone="danger">{Object.values(move.error.fields ?? {})[0] ?? move.error.message}</Notice>
      )}
      {move.data === "moved" && !draft && (
        <Notice tone="good" title="Pickup moved">
          Your driver will come to the new pin.
        </Notice>
      )}
      {isPending && (
        <Notice title="Our team is checking the new place">
          The pin stays where it is until they confirm it.
        </Notice>
      )}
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
      ) : !canShare ? (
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
