import { bodyOf, CARDIFF } from "../../../../e2e/support/service-client.mjs";

export const stage = (service) => bodyOf(service.staff.post("/dispatch/locate", {}));

export function params({ locate }, url) {
  return url.includes("/locate/") ? { ":id": locate.id, ":token": locate.url.split("/").at(-1) } : {};
}

export const bodies = () => ({
  "POST /dispatch/locate": { mobile: "07700 900123" },
  "POST /locate/:token/progress": { state: "opened" },
  "POST /locate/:token/position": { ...CARDIFF, accuracy: 10 },
});
