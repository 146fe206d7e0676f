import { X } from "lucide-react";
import { create } from "zustand";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

const SHOWN_FOR_MILLIS = { good: 4000, danger: 12000 };

export const useToastStore = create(() => ({ toast: null }));

let timer;

function dismissToast() {
  useToastStore.setState({ toast: null });
}

export function flashToast(message, tone = "good") {
  useToastStore.setState({ toast: { message, tone } });
  clearTimeout(timer);
  timer = setTimeout(dismissToast, SHOWN_FOR_MILLIS[tone]);
}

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
