import { bodyOf, CARDIFF } from "../../../../e2e/support/service-client.mjs";

export async function stage(service) {
  const { locate } = await bodyOf(service.staff.post("/dispatch/locate", {}));
  return { locateId: locate.id, locateToken: locate.url.split("/").at(-1) };
}

export function params({ locateId, locateToken }, url) {
  return url.includes("/locate/") ? { ":id": locateId, ":token": locateToken } : {};
}

export const bodies = () => ({
  "POST /dispatch/locate": { mobile: "07700 900123" },
  "POST /locate/:token/progress": { state: "opened" },
  "POST /locate/:token/position": { ...CARDIFF, accuracy: 10 },
});
