import { Button } from "@/components/ui/button";
import { Modal } from "@/components/ui/modal";

import { flashToast } from "../components/toast";
import { FormRefusal } from "./fields";
import { useDeskForm } from "./use-desk-form";

/**
 * A short form in a dialog. `children(form)` draws its fields, and `done` is said once it has been sent.
 * `whyNot` says why it can no longer be sent.
 */
export function FormDialog({
  title,
  lead,
  submitLabel,
  variant = "primary",
  done,
  whyNot,
  onClose,
  children,
  ...formProps
}) {
  const form = useDeskForm({
    ...formProps,
    onSubmit: async (data, changedData) => {
      await formProps.onSubmit(data, changedData);
      flashToast(done);
      onClose();
    },
  });

  return (
    <Modal title={title} onClose={onClose}>
      <form className="stack" noValidate onSubmit={form.submit}>
        {lead && <p className="soft">{lead}</p>}
        {children(form)}
        <FormRefusal form={form} />
        {whyNot && <p className="soft">{whyNot}</p>}
        <div className="cluster" data-align="end">
          <Button onClick={onClose}>Go back</Button>
          <Button type="submit" variant={variant} busy={form.busy} disabled={Boolean(whyNot)}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </Modal>
  );
}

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
