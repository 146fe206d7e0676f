export function bodies({ owner }) {
  return {
    "POST /dispatch/jobs/:id/pay-lines": { operatorId: owner.id, amountPence: 670, reason: "Sample toll" },
    "POST /dispatch/jobs/:id/erase-customer": { version: 1 },
  };
}
