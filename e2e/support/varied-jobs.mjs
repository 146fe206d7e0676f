// Invented jobs that differ as a real night's do, since identical ones would compress far better.
import { hash } from "node:crypto";

const list = (text) => text.split(/\s*[;\n]\s*/);

const VEHICLES = list(`Ford Focus; Ford Fiesta; Ford Transit; Vauxhall Corsa; Vauxhall Astra; Volkswagen Golf
  Volkswagen Polo; Nissan Qashqai; Nissan Leaf; BMW 320d; Audi A4; Toyota Yaris; Kia Sportage; Mini Cooper
  Mercedes Sprinter; Peugeot 208; Renault Clio; Skoda Octavia; Honda Jazz; Hyundai Tucson; Volvo XC60; Fiat 500`);
const FAULTS = list(`Won't start; Flat tyre, no spare; Clutch has gone; Overheated; Front-end damage
  Lost power; Wrong fuel; Stuck in gear; Battery light, then cut out; Snapped cambelt; Brakes seized; In a ditch`);
const DETAILS = list(`; ; , hazards on; , steering locked; , smoke earlier; , tight access; , dog on board`);
const TOWNS =
  list(`Cardiff; Newport; Bridgend; Barry; Caerphilly; Pontypridd; Merthyr Tydfil; Cwmbran; Bristol
  Swansea; Neath; Port Talbot; Abergavenny; Chepstow; Monmouth; Brecon; Hereford; Bath; Weston-super-Mare; Taunton`);

/** Booking fields within about 60 miles of Cardiff, the same each time for a `seed`. */
export function variedJob(seed) {
  const bytes = hash("sha512", String(seed), "buffer");
  let draws = 0;
  const share = () => bytes.readUInt16BE(2 * draws++) / 2 ** 16;
  const oneOf = (choices) => choices[Math.floor(share() * choices.length)];
  const [make, model] = oneOf(VEHICLES).split(" ");
  return {
    ...(share() < 0.15 ? { type: "quote" } : { earningsPence: 500 * Math.round(12 + 40 * share()) }),
    ...{ make, model, condition: oneOf(FAULTS) + oneOf(DETAILS), passengers: oneOf([0, 0, 1, 1, 2, 3]) },
    ...{ keysPresent: share() < 0.9, fuelLeak: share() < 0.05, liveLane: share() < 0.1 },
    ...{ electric: share() < 0.1, wontRoll: share() < 0.15, heavy: share() < 0.1 },
    ...{ pickupLat: 51 + 1.2 * share(), pickupLng: -4 + 1.8 * share(), pickupTown: oneOf(TOWNS) },
    ...{ destLat: 51 + 1.2 * share(), destLng: -4 + 1.8 * share(), destTown: oneOf(TOWNS) },
    ...(share() < 0.15 && { pickupRadiusMetres: oneOf([400, 1500, 3000]) }),
  };
}
