import { CircleCheck, Info, TriangleAlert } from "lucide-react";

import "./notice.css";

const ICONS = { info: Info, good: CircleCheck, warning: TriangleAlert, danger: TriangleAlert };

/** `tone` is info, good, warning or danger. `action` is a control that stands after the text. */
export function Notice({ tone = "info", title, action, children }) {
  const Icon = ICONS[tone];
  return (
    <div className="notice" data-tone={tone} role={tone === "danger" ? "alert" : "status"}>
      <Icon size={20} aria-hidden />
      <div className="notice-text">
        {title && <strong>{title}</strong>}
        {children && <div>{children}</div>}
      </div>
      {action}
    </div>
  );
}
