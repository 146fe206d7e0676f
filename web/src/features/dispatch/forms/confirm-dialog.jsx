import { Button } from "@/components/ui/button";
import { Modal } from "@/components/ui/modal";

/** Asks before something that can't be undone. */
export function ConfirmDialog({ title, confirmLabel, onConfirm, onClose, children }) {
  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Modal title={title} onClose={onClose}>
      <div className="stack">
        <p className="soft">{children}</p>
        <div className="cluster" data-align="end">
          <Button onClick={onClose}>Go back</Button>
          <Button variant="danger" onClick={confirm}>
            {confirmLabel}
          </Button>
        </div>
      </div>
    </Modal>
  );
}
