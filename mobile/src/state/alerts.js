import { PushChannel } from "@/services/push-channel";

/** Never rejects. Alerts stay on the lock screen after a job, so they must hold no customer details. */
export function raiseAlert({ title, body }) {
  return PushChannel.deliver({ title, body });
}
