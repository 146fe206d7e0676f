import { Button } from "@/components/ui/button";

export function LiveLaneWarning() {
  return (
    <div className="tracking-emergency" data-tone="danger" role="alert">
      <p>
        <strong>Stopped in a live lane?</strong> If you can't get out safely, keep your seat belt and hazard
        lights on.
      </p>
      <Button variant="danger" href="tel:999">
        Call 999 now
      </Button>
    </div>
  );
}

export function SafetyAdvice() {
  return (
    <section className="panel tracking-column tracking-safety">
      <h2>Stay safe while you wait</h2>
      <ul className="soft">
        <li>Turn on your hazard lights, and your sidelights in the dark or in fog.</li>
        <li>If it is safe, get everyone out on the side away from the traffic.</li>
        <li>Wait behind the barrier or well back from the road, never between the vehicle and traffic.</li>
        <li>On a motorway, don't put out a warning triangle or try a repair.</li>
        <li>If you are in danger, or stuck in a lane with moving traffic, call 999.</li>
      </ul>
    </section>
  );
}
