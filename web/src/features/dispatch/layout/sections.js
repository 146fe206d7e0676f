import {
  BadgePoundSterling,
  Flag,
  Headset,
  LayoutDashboard,
  ScrollText,
  Truck,
  UserCog,
  Users,
  Wallet,
} from "lucide-react";

import { AuditLogScreen } from "../audit-log/audit-log-screen";
import { JobsScreen } from "../jobs/jobs-screen";
import { OperatorsScreen } from "../operators/operators-screen";
import { OverviewScreen } from "../overview/overview-screen";
import { PayScreen } from "../pay/pay-screen";
import { QuotesScreen } from "../quotes/quotes-screen";
import { ReportsScreen } from "../reports/reports-screen";
import { StaffScreen } from "../staff/staff-screen";
import { SupportScreen } from "../support/support-screen";

export const SECTIONS = [
  { path: "/", label: "Overview", icon: LayoutDashboard, screen: OverviewScreen },
  { path: "/jobs", label: "Jobs", icon: Truck, screen: JobsScreen },
  { path: "/quotes", label: "Quotes", icon: BadgePoundSterling, screen: QuotesScreen },
  { path: "/reports", label: "Reports", icon: Flag, screen: ReportsScreen },
  { path: "/operators", label: "Operators", icon: Users, screen: OperatorsScreen },
  { path: "/pay", label: "Pay", icon: Wallet, screen: PayScreen },
  { path: "/support", label: "Support", icon: Headset, screen: SupportScreen },
  { path: "/staff", label: "Staff", icon: UserCog, screen: StaffScreen },
  { path: "/staff-actions", label: "Staff actions", icon: ScrollText, screen: AuditLogScreen },
];
