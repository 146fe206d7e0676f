import { Truck } from "lucide-react";

import "./brand.css";

export function Brand() {
  return (
    <div className="desk-brand">
      <span className="desk-app-badge">
        <Truck size={22} aria-hidden />
      </span>
      <div className="desk-brand-name">
        <strong>Vehicle Recovery</strong>
        <span className="muted">Back office</span>
      </div>
    </div>
  );
}
