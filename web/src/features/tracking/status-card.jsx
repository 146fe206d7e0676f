import { customerStatus } from "@recovery/common/rules/customer-status";
import { JOB_STEPS } from "@recovery/common/rules/job-steps";
import { Truck } from "lucide-react";

import { NumberPlate } from "@/components/ui/number-plate";

export function StatusCard({ view }) {
  const { headline, detail } = customerStatus(view.status);
  const stepsDone = JOB_STEPS.indexOf(view.status) + 1;
  return (
    <section className="panel tracking-column">
      <div aria-live="polite">
        <p className="muted">
          {view.vehicle.make} {view.vehicle.model} · Reference {view.reference}
        </p>
        <h1>{headline}</h1>
        <p className="soft">{detail}</p>
      </div>
      {view.status !== "cancelled" && (
        <div
          className="tracking-steps"
          role="img"
          aria-label={`${stepsDone} of ${JOB_STEPS.length} steps done`}
        >
          {JOB_STEPS.map((step, index) => (
            <span key={step} data-done={index < stepsDone} />
          ))}
        </div>
      )}
      {view.operator && (
        <p className="tracking-driver">
          <Truck size={22} aria-hidden />
          <span>
            Your driver is <strong>{view.operator.firstName}</strong>
          </span>
          <NumberPlate>{view.operator.truckPlate}</NumberPlate>
        </p>
      )}
    </section>
  );
}

export function HandoverCode({ code }) {
  return (
    <section className="panel tracking-code" aria-labelledby="handover-code">
      <div>
        <h2 id="handover-code">Handover code</h2>
        <p className="muted">Give it to the driver only when your vehicle is delivered.</p>
      </div>
      <strong>{code}</strong>
    </section>
  );
}
