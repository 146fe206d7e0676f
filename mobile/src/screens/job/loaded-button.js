import { PHOTO_LIMITS, photosFor } from "@recovery/common/rules/job-steps";
import { countOf } from "@recovery/common/rules/typed-text";

import { StepButton } from "@/screens/job/step-button";
import { takeStep } from "@/state/job/job-actions";
import { useJobWrite } from "@/state/job/use-job-write";

export function LoadedButton({ job, onLoaded }) {
  const { busy, run } = useJobWrite();
  const missing = PHOTO_LIMITS.load.min - photosFor(job, "load").length;

  async function markLoaded() {
    if (await run(() => takeStep("loaded"))) onLoaded?.();
  }

  return (
    <StepButton
      label="Loaded"
      busy={busy}
      disabledReason={missing > 0 ? `Take ${countOf(missing, "more photo")} first` : null}
      onPress={markLoaded}
    />
  );
}
