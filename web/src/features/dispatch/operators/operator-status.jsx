import { OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";

import { Pill } from "@/components/ui/pill";

const TONES = { pending: "warning", approved: "good", rejected: "danger", suspended: "danger" };

export function OperatorStatus({ operator: { status } }) {
  return <Pill tone={TONES[status]}>{OPERATOR_STATUS_LABELS[status]}</Pill>;
}

export function Presence({ operator: { activeJobId, online, quiet } }) {
  if (activeJobId) return <Pill tone="info">On a job</Pill>;
  if (!online) return <Pill>Offline</Pill>;
  return quiet ? <Pill tone="warning">Online, gone quiet</Pill> : <Pill tone="good">Online</Pill>;
}
