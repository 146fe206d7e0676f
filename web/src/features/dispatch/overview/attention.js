import {
  BadgePoundSterling,
  CircleX,
  Flag,
  History,
  Hourglass,
  MapPin,
  MessageSquareX,
  TimerOff,
  Undo2,
  UserRoundCheck,
  UserRoundPen,
} from "lucide-react";

import { readDesk } from "../queries/desk-api";

export const attentionQuery = { queryKey: ["attention"], queryFn: () => readDesk("/attention") };

/** Most urgent first: a customer at the roadside comes before paperwork. `section` is where it is counted. */
export const ATTENTION_KINDS = {
  handedBack: { title: "Handed back loaded", icon: Undo2, tone: "danger", section: "/jobs" },
  stalled: { title: "Stalled job", icon: Hourglass, tone: "danger", section: "/jobs" },
  pinMove: { title: "Far pin move", icon: MapPin, tone: "danger", section: "/jobs" },
  expired: { title: "Expired offer", icon: TimerOff, tone: "warning", section: "/jobs" },
  quote: { title: "Quote to decide", icon: BadgePoundSterling, tone: "warning", section: "/quotes" },
  report: { title: "Problem report", icon: Flag, tone: "warning", section: "/reports" },
  failedText: { title: "Failed text", icon: MessageSquareX, tone: "warning", section: "/jobs" },
  deliveryRefused: { title: "Delivered was refused", icon: CircleX, tone: "info", section: "/jobs" },
  retroactive: { title: "Done after the fact", icon: History, tone: "info", section: "/jobs" },
  pendingOperator: { title: "Operator to check", icon: UserRoundCheck, tone: "info", section: "/operators" },
  profileChange: { title: "Changed name or plate", icon: UserRoundPen, tone: "info", section: "/operators" },
};
