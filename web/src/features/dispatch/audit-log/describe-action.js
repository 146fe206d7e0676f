const SENTENCES = {
  "POST /dispatch/locate": "Made a locate link",
  "POST /dispatch/jobs": "Created a job",
  "PATCH /dispatch/jobs/:id": "Changed a job",
  "POST /dispatch/jobs/:id/cancel": "Cancelled a job",
  "POST /dispatch/jobs/:id/release": "Took a job back",
  "POST /dispatch/jobs/:id/reassign": "Gave a job to an operator",
  "POST /dispatch/jobs/:id/deliver": "Marked a job delivered",
  "POST /dispatch/jobs/:id/reoffer": "Offered a job again",
  "POST /dispatch/jobs/:id/pickup-move": "Decided a customer's pin move",
  "POST /dispatch/jobs/:id/review": "Checked a delivery",
  "POST /dispatch/jobs/:id/confirm-delivery": "Confirmed a refused delivery",
  "POST /dispatch/jobs/:id/drop-off": "Recorded where a vehicle was left",
  "POST /dispatch/jobs/:id/notes": "Sent an operator a note",
  "POST /dispatch/operators/:id/status (approved)": "Approved an operator",
  "POST /dispatch/operators/:id/status (rejected)": "Rejected an operator",
  "POST /dispatch/operators/:id/status (suspended)": "Suspended an operator",
  "POST /dispatch/operators/:id/status (pending)": "Set an operator back to pending",
  "POST /dispatch/operators/:id/review": "Checked an operator's changes",
  "POST /dispatch/operators/:id/reset-code": "Issued a password reset code",
  "POST /dispatch/support/calls/:id (claimed)": "Claimed a call",
  "POST /dispatch/support/calls/:id (open)": "Put a call back",
  "POST /dispatch/support/calls/:id (closed)": "Closed a call",
  "POST /dispatch/quotes/:id/accept": "Accepted a quote",
  "POST /dispatch/quotes/:id/decline": "Declined a quote",
  "POST /dispatch/reports/:id/resolve": "Resolved a report",
  "POST /dispatch/messages/:id/dismiss": "Dismissed a failed text",
  "POST /dispatch/messages/:id/resend": "Sent a text again",
  "PUT /dispatch/support": "Saved the support numbers",
  "POST /dispatch/staff": "Added a staff account",
  "POST /dispatch/staff/:id/remove": "Removed a staff account",
  "POST /dispatch/logout": "Signed out",
};

/** The server records the route. This gives it in words. */
export function describeAction(action) {
  return SENTENCES[action] ?? action;
}
