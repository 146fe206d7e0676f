import { usePreventRemove } from "expo-router";
import { useState } from "react";

import { ConfirmSheet } from "@/components/confirm-sheet";

/** Asks before going back loses what was typed. Turn `when` off while saving, so that success can leave. */
export function DiscardGuard({ when }) {
  const [blocked, setBlocked] = useState(null);
  const [discarded, setDiscarded] = useState(false);
  usePreventRemove(when && !discarded, setBlocked);

  function discard() {
    setDiscarded(true);
    setBlocked(null);
    blocked.repeat();
  }

  return (
    <ConfirmSheet
      danger
      visible={Boolean(blocked)}
      title="Leave without saving?"
      message="What you have added here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discard}
      onClose={() => setBlocked(null)}
    />
  );
}
