import { formatMiles } from "@recovery/common/rules/distance";
import { JOB_FIELDS } from "@recovery/common/rules/job-fields";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { describeRough, isRough } from "@recovery/common/rules/rough-places";

import { Fact, FactList } from "@/components/ui/fact-list";
import { Pill } from "@/components/ui/pill";

import { DrawerLink, PhoneLink } from "../components/links";
import { Age, ClockTime, Countdown } from "../components/times";
import { describePoint } from "./job-places";
import { useArrival } from "./job-status";

export const HANDLING_FIELDS = ["electric", "wontRoll", "heavy"];

/** Who has the job, or how it ended. */
export function WorkFacts({ job }) {
  const { operator, truck, droppedOff } = job;
  const arrival = useArrival(job);
  return (
    <FactList>
      <Fact label="Operator">
        {operator && (
          <>
            <DrawerLink kind="operator" id={operator.id}>
              {operator.name}
            </DrawerLink>
            <div className="muted">{operator.truckPlate}</div>
          </>
        )}
      </Fact>
      <Fact label="Operator's mobile">{operator?.mobile && <PhoneLink number={operator.mobile} />}</Fact>
      {arrival && <Fact label={arrival.label}>{arrival.range}</Fact>}
      <Fact label="Last position">{truck && <Age of={truck.updatedAt} />}</Fact>
      <Fact label="Offer expires in">{job.status === "open" && <Countdown to={job.offerExpiresAt} />}</Fact>
      <Fact label="Booked">{!operator && <ClockTime at={job.createdAt} />}</Fact>
      <Fact label="Received by">{job.recipientName}</Fact>
      <Fact label="Cancelled because" wide>
        {job.cancelReason}
      </Fact>
      <Fact label="Vehicle to be left at" wide>
        {!droppedOff && job.dropOff}
      </Fact>
      <Fact label="Dropped off" wide>
        {droppedOff && (
          <>
            {droppedOff.place}
            <div className="muted">
              <ClockTime at={droppedOff.at} />, on{" "}
              {droppedOff.by === "dispatch" ? "dispatch" : droppedOff.operatorName}'s word
              {droppedOff.lat != null && ` · ${describePoint(droppedOff)}`}
            </div>
          </>
        )}
      </Fact>
    </FactList>
  );
}

function Pin({ point, radiusMetres, names }) {
  return (
    <>
      <div className="muted">{[...names, describePoint(point)].filter(Boolean).join(" · ")}</div>
      {isRough(radiusMetres) && <Pill tone="warning">{describeRough(radiusMetres)}</Pill>}
    </>
  );
}

export function JourneyFacts({ job }) {
  return (
    <FactList>
      <Fact label="Pickup" wide>
        {job.pickupAddress} {job.pickupAddressStale && <Pill tone="warning">The pin has moved since</Pill>}
        <Pin
          point={pickupOf(job)}
          radiusMetres={job.pickupRadiusMetres}
          names={[job.pickupRoad, job.pickupTown]}
        />
      </Fact>
      <Fact label="Exactly where" wide>
        {job.pickupDetail && (
          <>
            {job.pickupDetail} {job.pickupDetailStale && <Pill tone="warning">The pin has moved since</Pill>}
          </>
        )}
      </Fact>
      <Fact label="Destination" wide>
        {job.destAddress} {job.destAddressStale && <Pill tone="warning">The pin has moved since</Pill>}
        <Pin
          point={destinationOf(job)}
          radiusMetres={job.destRadiusMetres}
          names={[job.destRoad, job.destTown]}
        />
      </Fact>
      <Fact label="Trip">
        {job.tripMiles != null &&
          `${formatMiles(job.tripMiles)}${job.tripStraightLine ? ", straight line" : " by road"}`}
      </Fact>
      <Fact label="Garage or yard">{job.destPhone && <PhoneLink number={job.destPhone} />}</Fact>
    </FactList>
  );
}

export function VehicleFacts({ job }) {
  return (
    <FactList>
      <Fact label="Condition" wide>
        {job.condition}
      </Fact>
      <Fact label="Colour">{job.colour}</Fact>
      <Fact label="Keys">{job.keysPresent ? "Yes" : "No keys"}</Fact>
      <Fact label="Passengers">{job.passengers}</Fact>
      <Fact label="Fuel leak">{job.fuelLeak ? "Yes" : "No"}</Fact>
      <Fact label="Handling">
        {HANDLING_FIELDS.filter((name) => job[name])
          .map((name) => JOB_FIELDS[name].label)
          .join(" · ")}
      </Fact>
      <Fact label="Notes" wide>
        {job.notes}
      </Fact>
    </FactList>
  );
}
