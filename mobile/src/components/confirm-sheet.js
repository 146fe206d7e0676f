import { Button } from "./button";
import { Sheet } from "./sheet";
import { Type } from "./type";

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  danger = false,
  busy,
  disabledReason,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {message ? <Type tone="soft">{message}</Type> : null}
      {children}
      <Button
        label={confirmLabel}
        variant={danger ? "danger" : "primary"}
        size="job"
        busy={busy}
        disabledReason={disabledReason}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
