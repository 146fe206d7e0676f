import { formatDistance, metresBetween } from "@recovery/common/rules/distance";
import { statusLabel } from "@recovery/common/rules/job-statuses";
import { targetOf } from "@recovery/common/rules/job-steps";
import { proximity } from "@recovery/common/rules/positions";
import { isInsideArea, isRough } from "@recovery/common/rules/rough-places";
import { SECOND } from "@recovery/common/rules/time-spans";
import { router } from "expo-router";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { useState } from "react";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { useNow } from "@/hooks/use-now";
import { useSettled } from "@/hooks/use-settled";
import { LoadedButton } from "@/screens/job/loaded-button";
import { StepButton } from "@/screens/job/step-button";
import { usePositionStore } from "@/services/position-store";
import { takeStep } from "@/state/job/job-actions";
import { useJobWrite } from "@/state/job/use-job-write";
import { useLocationPermission } from "@/state/location/location-permission-store";
import { syncTracking } from "@/state/location/tracking";
import { useApproach } from "@/state/roads/use-approach";

/** The one wide button. Nothing advances by itself: being near only highlights it. */
export function NextStep({ job }) {
  const [isAskingToShare, setIsAskingToShare] = useState(false);
  const permission = useLocationPermission();
  const { busy, run } = useJobWrite();

  async function setOff() {
    if (!(await run(() => takeStep("enRoute")))) return;
    const canLocate = permission.foreground === "granted" || (await permission.requestForeground());
    // Android asks on a settings page of its own, by when it is too late to start the task.
    await syncTracking();
    setIsAskingToShare(canLocate);
  }

  return (
    <>
      {job.status === "accepted" ? (
        <StepButton label={statusLabel("enRoute")} busy={busy} onPress={setOff} />
      ) : null}
      {job.status === "enRoute" ? <ArrivedButton job={job} /> : null}
      {job.status === "arrived" ? <LoadedButton job={job} /> : null}
      {job.status === "loaded" ? (
        <StepButton label={statusLabel("delivered")} onPress={() => router.navigate("/job/deliver")} />
      ) : null}
      {isAskingToShare && permission.background === "undetermined" ? (
        <BackgroundLocationSheet
          onAllow={permission.requestBackground}
          onClose={() => setIsAskingToShare(false)}
        />
      ) : null}
    </>
  );
}

/** Why the truck may not be with the vehicle, or null. Anywhere in a rough area will do. */
function doubtOf(job, fix, closeness) {
  if (closeness !== "far") return null;
  const pin = targetOf(job);
  if (isInsideArea(fix, { ...pin, radiusMetres: job.pickupRadiusMetres })) return null;
  return `You seem to be ${formatDistance(metresBetween(fix, pin))} from the pin`;
}

function ArrivedButton({ job }) {
  const fix = usePositionStore((state) => state.fix);
  const closeness = proximity(fix, targetOf(job), useNow(5 * SECOND));
  const { warning } = useApproach(job);
  const [askedBecause, ask] = useState(null);
  const { busy, run } = useJobWrite();
  const isThere = closeness === "near" && !warning && !isRough(job.pickupRadiusMetres);
  const doubt = warning?.headline ?? doubtOf(job, fix, closeness);

  function arrive() {
    ask(null);
    return run(() => takeStep("arrived"));
  }

  return (
    <>
      <StepButton
        label={statusLabel("arrived")}
        accessibilityLabel={isThere ? "Arrived, you are at the pickup" : undefined}
        icon={isThere ? MapPinCheck : undefined}
        highlighted={isThere}
        busy={busy}
        onPress={doubt ? () => ask(doubt) : arrive}
      />
      <ConfirmSheet
        visible={askedBecause !== null}
        title="Are you with the vehicle?"
        message={`${askedBecause}. The customer will be told that you are there.`}
        confirmLabel="Yes, I'm here"
        cancelLabel="Not yet"
        onConfirm={arrive}
        onClose={() => ask(null)}
      />
    </>
  );
}

/** Google Play wants this said in the app before the system's own prompt. */
function BackgroundLocationSheet({ onAllow, onClose }) {
  return (
    <ConfirmSheet
      visible={useSettled()}
      title="Let the customer follow your truck"
      message="This app sends your location to the customer and to dispatch until the job ends, even while it is closed or another app is in front. Choose to allow location all the time."
      confirmLabel="Continue"
      cancelLabel="Not now"
      onConfirm={() => onAllow().finally(onClose)}
      onClose={onClose}
    />
  );
}
