import { useNow } from "@/hooks/use-now";

import { CallCard } from "./call-card";
import { useCallSounds } from "./use-call-sounds";
import { useWaitingCalls } from "./use-waiting-calls";
import "./calls-strip.css";

export function CallsStrip() {
  const calls = useWaitingCalls();
  const now = useNow();
  useCallSounds(calls, now);

  return (
    <section className="calls-strip" aria-label="Support calls">
      {calls.map((call) => (
        <CallCard key={call.id} call={call} now={now} />
      ))}
    </section>
  );
}
