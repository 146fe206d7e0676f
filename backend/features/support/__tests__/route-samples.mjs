import { CARDIFF } from "../../../../e2e/support/service-client.mjs";

export function bodies() {
  return { "POST /support/position": { ...CARDIFF, accuracy: 10, at: new Date().toISOString() } };
}
