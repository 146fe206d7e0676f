import { Button } from "@/components/ui/button";
import { Modal } from "@/components/ui/modal";

import { useForm } from "../hooks/use-form";
import { flashToast } from "../state/toast-store";
import { FormRefusal } from "./form-refusal";

/** A short form in a dialog. `children(form)` draws its fields, and `done` is said once it has been sent. */
export function FormDialog({
  title,
  lead,
  submitLabel,
  variant = "primary",
  done,
  onClose,
  children,
  ...formProps
}) {
  const form = useForm({
    ...formProps,
    onSubmit: async (data) => {
      await formProps.onSubmit(data);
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
        <div className="cluster" data-align="end">
          <Button onClick={onClose}>Go back</Button>
          <Button type="submit" variant={variant} busy={form.busy}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </Modal>
  );
}
