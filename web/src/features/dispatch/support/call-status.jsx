import { Pill } from "@/components/ui/pill";

export const CALL_KIND_LABELS = { call: "Call", callback: "Call back" };

const STATUSES = { open: ["warning", "Open"], claimed: ["info", "Claimed"], closed: ["neutral", "Closed"] };

export function CallStatus({ call }) {
  const [tone, label] = STATUSES[call.status];
  return <Pill tone={tone}>{label}</Pill>;
}
