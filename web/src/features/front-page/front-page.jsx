import "./front-page.css";

import { OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { labelOf } from "@recovery/common/rules/typed-text";
import { Headset, MapPinned, Truck } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { useClientConfig } from "@/hooks/use-client-config";

// The demo's tracking link follows whichever job the newcomer has just accepted.
const DEMO_REFRESH_MILLIS = 2000;

export function FrontPage() {
  const { demo, firmName } = useClientConfig({
    refetchInterval: ({ state }) => Boolean(state.data?.demo) && DEMO_REFRESH_MILLIS,
  });
  return (
    <main className="front">
      <header>
        {demo && <Pill tone="warning">Demo: every person and job is a sample</Pill>}
        <h1>{firmName || "Vehicle Recovery Driver"}</h1>
        <p className="soft">
          {demo
            ? "Open the three views side by side. Go online, accept a job and deliver it, and the other two follow."
            : "Recovery jobs for tow operators, from offer to delivery."}
        </p>
      </header>
      <div className="front-views">
        <View icon={Truck} title="Operator" href="/driver/" action="Open the driver app" isMain>
          The phone app, built for a browser. Go online, accept a job and run it to delivery.
        </View>
        <View icon={Headset} title="Dispatch" href="/office/" action="Open the back office">
          Book jobs, follow the trucks, approve operators and answer support calls.
        </View>
        <View icon={MapPinned} title="Customer" href={demo?.trackingUrl} action="Open the tracking page">
          {demo
            ? "The truck, live, and the handover code. Open it once you have accepted a job, to follow that job."
            : "Waiting for a truck? Open the link in our text to follow it and see your handover code."}
        </View>
      </div>
      {demo && <ThingsToTry />}
      {demo && <SampleSignIns demo={demo} />}
    </main>
  );
}

function View({ icon: Icon, title, href, action, isMain, children }) {
  return (
    <section className="panel front-view">
      <Icon size={28} aria-hidden />
      <h2>{title}</h2>
      <p className="soft">{children}</p>
      {href && (
        <Button variant={isMain ? "primary" : "secondary"} href={href} target="_blank" rel="noreferrer">
          {action}
        </Button>
      )}
    </section>
  );
}

function ThingsToTry() {
  return (
    <section className="panel front-tour">
      <h2>Four things to try</h2>
      <ol className="soft">
        <li>
          <h3>Book a vague caller</h3>
          In the back office, press <b>New job</b>. Type <kbd>M44 westbound just past 28</kbd> for the pickup
          and <kbd>Sample Motors</kbd> for the destination, and make up the rest.
        </li>
        <li>
          <h3>See the streets on the phone</h3>
          In the driver app, go online and accept that job. The map shows the roads, the vehicle's side and
          where to join. For town streets, take the Nissan Qashqai.
        </li>
        <li>
          <h3>Give an arrival time</h3>
          Under the map, choose how many minutes you will be, then open the tracking page. Press{" "}
          <b>On my way</b>, and the truck drives itself.
        </li>
        <li>
          <h3>Call support</h3>
          Press <b>Call support</b> on the job, and cancel if your browser offers to dial. The back office
          shows who is calling, where they are and their job.
        </li>
      </ol>
      <p className="muted">The town, Sampleton, and its motorway, the M44, are invented.</p>
    </section>
  );
}

function SampleSignIns({ demo }) {
  const rows = [
    ...demo.operators.map(({ email, status }) => [
      `${labelOf(OPERATOR_STATUS_LABELS, status)} operator`,
      email,
    ]),
    ["Dispatch", demo.staffEmail],
    ["Password for all", demo.password],
  ];
  return (
    <section className="panel front-sign-ins">
      <h2>Sample sign-ins</h2>
      <dl>
        {rows.map(([label, value]) => (
          <div key={value}>
            <dt className="muted">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
