import { labelOf } from "@recovery/common/rules/typed-text";
import {
  BadgePoundSterling,
  CircleAlert,
  CircleX,
  Clock,
  Flag,
  History,
  Hourglass,
  MapPin,
  MapPinOff,
  MessageSquareX,
  Radius,
  TimerOff,
  TriangleAlert,
  Truck,
  Undo2,
  UserRoundCheck,
  UserRoundPen,
} from "lucide-react";

import { readDesk } from "../queries/desk-api";

export const attentionQuery = {
  queryKey: ["attention"],
  queryFn: () => readDesk("/attention"),
  // A hidden tab must ring too.
  refetchIntervalInBackground: true,
};

const ALARM = { tone: "danger", section: "/jobs", rings: true };

/** Most urgent first: a customer at the roadside comes before paperwork. `section` is where it is counted. */
const ATTENTION_KINDS = {
  liveLane: { ...ALARM, title: "Live lane, no truck", icon: TriangleAlert },
  emptyPickup: { ...ALARM, title: "Truck sent to an empty pickup", icon: MapPinOff },
  handedBack: { ...ALARM, title: "Handed back loaded", icon: Undo2 },
  custody: { ...ALARM, title: "Vehicle still on a truck", icon: Truck },
  stalled: { title: "Stalled job", icon: Hourglass, tone: "danger", section: "/jobs" },
  pinMove: { ...ALARM, title: "Far pin move", icon: MapPin },
  textsFailing: { title: "Texts are not going", icon: MessageSquareX, tone: "danger" },
  expired: { ...ALARM, title: "Expired offer", icon: TimerOff, tone: "warning" },
  deliveryRefused: { ...ALARM, title: "Delivered was refused", icon: CircleX, tone: "warning" },
  roughPickup: { title: "Rough pickup", icon: Radius, tone: "warning", section: "/jobs" },
  late: { title: "Running late", icon: Clock, tone: "warning", section: "/jobs" },
  quote: { title: "Quote to decide", icon: BadgePoundSterling, tone: "warning", section: "/quotes" },
  report: { title: "Problem report", icon: Flag, tone: "warning", section: "/reports" },
  failedText: { title: "Failed text", icon: MessageSquareX, tone: "warning", section: "/jobs" },
  loadingRefused: { title: "Loaded was refused", icon: CircleX, tone: "info", section: "/jobs" },
  retroactive: { title: "Done after the fact", icon: History, tone: "info", section: "/jobs" },
  pendingOperator: { title: "Operator to check", icon: UserRoundCheck, tone: "info", section: "/operators" },
  profileChange: { title: "Changed name or plate", icon: UserRoundPen, tone: "info", section: "/operators" },
};

/** A tab stays open through an upgrade of the service, so it may meet a kind that is not listed. */
export function describeAttention(kind) {
  return ATTENTION_KINDS[kind] ?? { title: labelOf({}, kind), icon: CircleAlert, tone: "warning" };
}

/** A kind that is not listed comes first, since it may be urgent. */
export function sortByUrgency(items) {
  const kinds = Object.keys(ATTENTION_KINDS);
  return items.toSorted((a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind));
}

export function countBySection(countsByKind = {}) {
  const counts = { "/": 0 };
  for (const [kind, count] of Object.entries(countsByKind)) {
    const { section } = describeAttention(kind);
    if (section) counts[section] = (counts[section] ?? 0) + count;
    counts["/"] += count;
  }
  return counts;
}
