import { VolumeX } from "lucide-react";

import { useNow } from "@/hooks/use-now";

import { CallCard } from "./call-card";
import { useCallSounds } from "./use-call-sounds";
import { useWaitingCalls } from "./use-waiting-calls";
import "./calls-strip.css";

export function CallsStrip() {
  const calls = useWaitingCalls();
  const now = useNow();
  const canSound = useCallSounds(calls, now);

  return (
    <>
      <section className="calls-strip" aria-label="Support calls">
        {calls.map((call) => (
          <CallCard key={call.id} call={call} now={now} />
        ))}
      </section>
      {!canSound && (
        <p className="calls-muted">
          <VolumeX size={16} aria-hidden />
          Click anywhere, so that calls can ring
        </p>
      )}
    </>
  );
}
