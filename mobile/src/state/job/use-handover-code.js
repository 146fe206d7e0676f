import { HANDOVER_CODE } from "@recovery/common/rules/job-steps";
import { SECOND, toMillis } from "@recovery/common/rules/time-spans";
import { countOf } from "@recovery/common/rules/typed-text";
import { useRef, useState } from "react";

import { useIsSlow } from "@/design/slow-waits";
import { useNow } from "@/hooks/use-now";
import { newId } from "@/services/ids";

import { deliverWithCode } from "./job-actions";
import { useJobWrite } from "./use-job-write";

function explain(error) {
  if (error.code === "wrong_code") return `Wrong code. ${countOf(error.attemptsLeft, "try", "tries")} left.`;
  return error.noSignal ? "The code could not be checked without a signal." : error.message;
}

/** The code being typed, why the last one failed, and how long entry stays locked (0 when it is open). */
export function useHandoverCode(job, details) {
  const [code, setCode] = useState("");
  const [error, setError] = useState(null);
  const [refusedUntil, setRefusedUntil] = useState(null);
  // By code. One that got no answer goes again under the same key, so that it costs one try at most.
  const keys = useRef({});
  const now = useNow(SECOND);

  const { busy, run } = useJobWrite((failure) => {
    // A code that never reached the server may well be right, so it stays typed.
    if (!failure.isTemporary) {
      setCode("");
      keys.current = {};
    }
    if (failure.code === "code_locked") setRefusedUntil(failure.lockedUntil);
    else setError(explain(failure));
  });

  const lockEnds = [job.codeLockedUntil, refusedUntil].filter(Boolean).map(toMillis);
  return {
    code,
    error,
    busy,
    isSlow: useIsSlow(busy),
    isComplete: code.length === HANDOVER_CODE.length,
    lockedMillis: Math.max(now, ...lockEnds) - now,
    type(typed) {
      setCode(typed.replace(/\D/g, "").slice(0, HANDOVER_CODE.length));
      setError(null);
    },
    submit() {
      keys.current[code] ??= newId();
      return run(() => deliverWithCode(code, { ...details, key: keys.current[code] }));
    },
  };
}
