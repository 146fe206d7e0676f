export function bodies() {
  return {
    "POST /me/credentials": {
      password: "not-the-password",
      email: "moved@example.com",
      newPassword: "a-fresh-password",
    },
    "POST /dispatch/operators/:id/status": {
      status: "suspended",
      reason: "Sample reason",
      retake: ["selfie"],
    },
    "POST /dispatch/operators/:id/review": { version: "stale" },
  };
}
