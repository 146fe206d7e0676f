import { describeOffset, metresBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { isGoodFix } from "@recovery/common/rules/positions";
import { isRough } from "@recovery/common/rules/rough-places";
import { SECOND } from "@recovery/common/rules/time-spans";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";

import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { useNow } from "@/hooks/use-now";
import { usePositionStore } from "@/services/position-store";
import { setPickupHere } from "@/state/job/job-actions";
import { useJobWrite } from "@/state/job/use-job-write";

const WORTH_MOVING_METRES = 30;

/** For an operator who finds the vehicle away from its pin. It isn't offered at an exact pin. */
export function PinHereButton({ job }) {
  const fix = usePositionStore((state) => state.fix);
  const isGood = isGoodFix(fix, useNow(5 * SECOND));
  const [isAsking, setIsAsking] = useState(false);
  const { run } = useJobWrite();
  const pin = pickupOf(job);
  const isAway = isGood && metresBetween(fix, pin) > Math.max(WORTH_MOVING_METRES, fix.accuracy);
  if (!isAway && !isRough(job.pickupRadiusMetres)) return null;

  function move() {
    setIsAsking(false);
    run(setPickupHere);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="job"
        icon={MapPin}
        label="Set the pin to where I am"
        disabledReason={isGood ? null : "Needs a good GPS position"}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && isGood ? (
        <ConfirmSheet
          visible
          title="Is the vehicle here?"
          message={`The pickup will move ${describeOffset(pin, fix)}, for dispatch and the customer too.`}
          confirmLabel="Yes, move the pin"
          onConfirm={move}
          onClose={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}
