import { findSimulatedDrive } from "@/mock/simulated-drive";
import { deviceLocation } from "@/services/location";

/** The phone's own location, or in the browser demo a simulated truck that answers to the same calls. */
export async function locationSource() {
  return (await findSimulatedDrive()) ?? deviceLocation;
}
