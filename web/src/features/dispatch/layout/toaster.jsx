import { X } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { dismissToast, useToastStore } from "../state/toast-store";

export function Toaster() {
  const toast = useToastStore((state) => state.toast);
  return (
    <div className="toaster" aria-live="polite">
      {toast && (
        <Notice
          tone={toast.tone}
          action={<Button variant="quiet" icon={X} aria-label="Dismiss message" onClick={dismissToast} />}
        >
          {toast.message}
        </Notice>
      )}
    </div>
  );
}
