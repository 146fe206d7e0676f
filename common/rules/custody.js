const WARNINGS = {
  onTruck: ({ truckPlate }) =>
    `The vehicle is already on another truck${truckPlate ? `, ${truckPlate}` : ""}.`,
  droppedOff: () => "Another truck has left the vehicle somewhere else.",
  delivered: () => "Another truck has reported this vehicle delivered.",
};

/** The warning for a job's `vehicleElsewhere`, when a truck is heading for an empty pickup. */
export function describeVehicleElsewhere(elsewhere) {
  return WARNINGS[elsewhere.state]?.(elsewhere) ?? "The vehicle is no longer at the pickup.";
}
