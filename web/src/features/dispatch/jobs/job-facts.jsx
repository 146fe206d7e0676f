import { formatMiles } from "@recovery/common/rules/distance";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";

import { Fact, FactList } from "@/components/ui/fact-list";
import { Pill } from "@/components/ui/pill";

import { DrawerLink, PhoneLink } from "../components/links";
import { Age, ClockTime, Countdown } from "../components/times";
import { describePoint } from "./job-places";

/** Who has the job, or how it ended. */
export function WorkFacts({ job }) {
  const { operator, truck } = job;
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
      <Fact label="Last position">{truck && <Age of={truck.updatedAt} />}</Fact>
      <Fact label="Offer expires in">{job.status === "open" && <Countdown to={job.offerExpiresAt} />}</Fact>
      <Fact label="Booked">{!operator && <ClockTime at={job.createdAt} />}</Fact>
      <Fact label="Received by">{job.recipientName}</Fact>
      <Fact label="Cancelled because" wide>
        {job.cancelReason}
      </Fact>
      <Fact label="Vehicle to be left at" wide>
        {job.dropOff}
      </Fact>
    </FactList>
  );
}

export function JourneyFacts({ job }) {
  return (
    <FactList>
      <Fact label="Pickup" wide>
        {job.pickupAddress}
        <div className="muted">{describePoint(pickupOf(job))}</div>
      </Fact>
      <Fact label="Exactly where" wide>
        {job.pickupDetail && (
          <>
            {job.pickupDetail} {job.pickupDetailStale && <Pill tone="warning">The pin has moved since</Pill>}
          </>
        )}
      </Fact>
      <Fact label="Destination" wide>
        {job.destAddress}
        <div className="muted">
          {job.destTown} · {describePoint(destinationOf(job))}
        </div>
      </Fact>
      <Fact label="Trip">
        {formatMiles(job.tripMiles)}
        {job.tripStraightLine ? ", straight line" : " by road"}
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
      <Fact label="Notes" wide>
        {job.notes}
      </Fact>
    </FactList>
  );
}
