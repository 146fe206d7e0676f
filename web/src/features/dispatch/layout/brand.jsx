import { Truck } from "lucide-react";

import { useClientConfig } from "@/hooks/use-client-config";

import "./brand.css";

export function Brand() {
  const { firmName } = useClientConfig();
  return (
    <div className="desk-brand">
      <span className="desk-app-badge">
        <Truck size={22} aria-hidden />
      </span>
      <div className="desk-brand-name">
        <strong>{firmName || "Vehicle Recovery"}</strong>
        <span className="muted">Back office</span>
      </div>
    </div>
  );
}
