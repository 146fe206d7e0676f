import { randomBytes } from "node:crypto";

export const TRACKING_TOKEN_SHAPE = /^[\w-]{24}$/;

export function newTrackingToken() {
  return randomBytes(18).toString("base64url");
}

export function trackingUrlOf(context, job) {
  return `${context.publicUrl()}/track/${job.trackingToken}`;
}
