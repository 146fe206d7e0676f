// A job's plain fields and who may see each. Schemas, replies, column lists and forms are derived from this.

/**
 * offer: any operator in range. operator: the one who has the job. history: one who has had it.
 * row: the desk's lists. dispatch: the desk's whole job. customer: whoever holds the tracking link.
 */
const AUDIENCES = ["offer", "operator", "history", "row", "dispatch", "customer"];

const ON_THE_JOB = ["operator", "dispatch"];
const LISTED = [...ON_THE_JOB, "row"];
const OFFERED = [...ON_THE_JOB, "offer"];
const EVERYWHERE = [...LISTED, "offer", "history"];

const shown = (audiences) => ({ audiences });
const flag = (audiences) => ({ audiences, flag: true });
const typed = (label, audiences, input) => ({ label, audiences, input, flag: input.kind === "tick" });

const required = (kind, limits) => ({ kind, ...limits });
const optional = (kind, limits) => ({ kind, optional: true, ...limits });
const line = (max, error) => required("line", { max, error });

/** Each field is `{ audiences, flag? }`. Those that dispatch types also have a `label` and an `input`. */
export const JOB_FIELDS = {
  id: shown([...LISTED, "offer"]),
  reference: shown([...EVERYWHERE, "customer"]),
  type: shown(EVERYWHERE),
  status: shown([...LISTED, "customer"]),
  version: shown(LISTED),

  make: typed("Make", EVERYWHERE, line(40, "Enter the make.")),
  model: typed("Model", EVERYWHERE, line(60, "Enter the model.")),
  registration: typed("Registration", [...LISTED, "history"], required("registration")),
  colour: typed("Colour", [...ON_THE_JOB, "history"], line(30, "Enter the colour.")),
  condition: typed("Condition", [...OFFERED, "history"], line(200, "Say what is wrong with the vehicle.")),
  keysPresent: typed("Keys present", OFFERED, required("tick")),
  passengers: typed(
    "Passengers",
    OFFERED,
    required("count", { max: 3, error: "A truck takes 0 to 3 passengers." }),
  ),
  fuelLeak: typed("Fuel leak", OFFERED, required("tick")),
  electric: typed("Electric", OFFERED, optional("tick")),
  wontRoll: typed("Won't roll", OFFERED, optional("tick")),
  heavy: typed("Heavy", OFFERED, optional("tick")),
  notes: typed("Notes", ON_THE_JOB, optional("paragraph", { max: 1000 })),

  pickupLat: typed("Pickup latitude", LISTED, required("latitude")),
  pickupLng: typed("Pickup longitude", LISTED, required("longitude")),
  pickupRadiusMetres: typed("Pickup area", [...LISTED, "offer", "customer"], optional("radius")),
  pickupAddress: typed("Pickup address", LISTED, line(200, "Enter the pickup address.")),
  pickupTown: typed("Pickup town", [...LISTED, "offer"], optional("line", { max: 60 })),
  pickupSide: typed("Side of the road", ON_THE_JOB, optional("side")),
  pickupDetail: typed("Exactly where", ON_THE_JOB, optional("line", { max: 200 })),
  liveLane: typed("Live lane", [...LISTED, "offer", "customer"], optional("tick")),
  pickupRoad: shown(ON_THE_JOB),
  pickupAddressStale: flag(LISTED),
  pickupDetailStale: flag(ON_THE_JOB),
  pickupEmpty: flag(["dispatch"]),
  pickupApproxLat: shown(["offer", "dispatch"]),
  pickupApproxLng: shown(["offer", "dispatch"]),

  destLat: typed("Destination latitude", ON_THE_JOB, required("latitude")),
  destLng: typed("Destination longitude", ON_THE_JOB, required("longitude")),
  destRadiusMetres: typed("Destination area", [...LISTED, "offer", "customer"], optional("radius")),
  destAddress: typed("Destination address", ON_THE_JOB, line(200, "Enter the destination address.")),
  destTown: typed("Destination town", EVERYWHERE, line(60, "Enter the destination town.")),
  destPhone: typed("Destination phone", ON_THE_JOB, optional("businessPhone")),
  destRoad: shown(ON_THE_JOB),
  destAddressStale: flag(ON_THE_JOB),
  // Offers and history measure a straight line from the approximate pin instead.
  tripMiles: typed(
    "Road miles",
    ON_THE_JOB,
    optional("miles", { max: 2000, error: "Enter the road miles, up to 2,000." }),
  ),
  tripStraightLine: flag(ON_THE_JOB),

  earningsPence: typed("Pay", [...LISTED, "offer"], optional("pay")),
  customerName: typed("Customer's name", LISTED, line(80, "Enter the customer's name.")),
  customerPhone: typed("Customer's number", ON_THE_JOB, required("phone")),
  handoverCode: shown(["dispatch", "customer"]),

  createdAt: shown(["row", "dispatch"]),
  offerExpiresAt: shown(["offer", "row", "dispatch"]),
  assignedOperatorId: shown(["dispatch"]),
  arriveAt: shown([...LISTED, "customer"]),
  acceptedAt: shown(ON_THE_JOB),
  enRouteAt: shown(ON_THE_JOB),
  arrivedAt: shown(ON_THE_JOB),
  loadedAt: shown(ON_THE_JOB),
  deliveredAt: shown(ON_THE_JOB),
  deliveryMethod: shown(["dispatch"]),
  recipientName: shown(["dispatch"]),
  fixedAtRoadside: flag(["row", "dispatch", "customer"]),
  cancelReason: shown(["dispatch"]),
  dropOff: shown(["dispatch", "customer"]),
  erasedAt: shown(["dispatch"]),
};

const namesWhere = (test) => Object.keys(JOB_FIELDS).filter((name) => test(JOB_FIELDS[name]));

export const TYPED_FIELDS = namesWhere((field) => field.input);

const BY_AUDIENCE = Object.fromEntries(
  AUDIENCES.map((audience) => [audience, namesWhere((field) => field.audiences?.includes(audience))]),
);

export function fieldsFor(audience) {
  return BY_AUDIENCE[audience];
}

/** The fields of a stored job that an audience may see. Flags are stored as 0 or 1. */
export function showJob(job, audience) {
  const view = {};
  for (const name of fieldsFor(audience)) view[name] = JOB_FIELDS[name].flag ? Boolean(job[name]) : job[name];
  return view;
}
