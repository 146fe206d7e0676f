import { customerStatus } from "@recovery/common/rules/customer-status";
import { currentEta, formatEta } from "@recovery/common/rules/eta";
import { JOB_STEPS } from "@recovery/common/rules/job-steps";

import { NumberPlate } from "@/components/ui/number-plate";
import { useNow } from "@/hooks/use-now";

export function StatusCard({ view }) {
  const now = useNow();
  const { headline, detail, isOver } = customerStatus(view, now);
  const eta = currentEta(view.eta, now);
  const stepsDone = JOB_STEPS.indexOf(view.status) + 1;
  return (
    <section className="panel tracking-status">
      <div aria-live="polite">
        <p className="muted">
          {view.vehicle.make} {view.vehicle.model} · Reference {view.reference}
        </p>
        <h1>{headline}</h1>
        {eta ? (
          <p className="tracking-eta">
            {view.status === "loaded" ? `Due in ${view.destination.town}` : "Due with you"}{" "}
            <strong>{formatEta(eta)}</strong>
          </p>
        ) : (
          <p className="soft">{detail}</p>
        )}
      </div>
      {view.status !== "cancelled" && (
        <div
          className="tracking-steps"
          data-tone={isOver ? "good" : "info"}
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
          <span>
            Your driver {isOver ? "was" : "is"} <strong>{view.operator.firstName}</strong>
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
      <h2 id="handover-code">Handover code</h2>
      <strong>{code}</strong>
      <p className="muted">Give it only when your vehicle is delivered.</p>
    </section>
  );
}
