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
