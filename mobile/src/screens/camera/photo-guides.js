import { PHOTO_LIMITS } from "@recovery/common/rules/job-steps";
import { labelOf } from "@recovery/common/rules/typed-text";

const SIDES = [
  { label: "Front", prompt: "The front, with the number plate" },
  { label: "Rear", prompt: "The rear, corner to corner" },
  { label: "Left side", prompt: "The whole left side, wheels included" },
  { label: "Right side", prompt: "The whole right side, wheels included" },
];

/** The `label` and the camera's `prompt` for a stage's photo, counted from 0. */
export function guideAt(stage, index) {
  if (stage === "problem") return { label: "Problem", prompt: "Show what is wrong" };
  if (stage === "delivery") {
    return { label: `Delivery ${index + 1}`, prompt: "The vehicle, and where you have left it" };
  }
  if (stage !== "load") return { label: `${labelOf({}, stage)} ${index + 1}` };
  return SIDES[index] ?? { label: `Damage ${index - SIDES.length + 1}`, prompt: "A close-up of any damage" };
}

export function guideFor(photo, photos) {
  return guideAt(photo.stage, photos.filter(({ stage }) => stage === photo.stage).indexOf(photo));
}

/** Every photo that the stage still needs, or else one more while there is room for it. */
export function guidesToTake(stage, taken) {
  const { min, max } = PHOTO_LIMITS[stage];
  const count = Math.min(max, Math.max(min, taken + 1)) - taken;
  return Array.from({ length: count }, (_, index) => guideAt(stage, taken + index));
}
