import { useMutation } from "@tanstack/react-query";
import { Copy } from "lucide-react";
import { Link } from "wouter";

import { Button } from "@/components/ui/button";

import { openDialog } from "./dialog-host";
import { flashToast } from "./toast";

/** A one-press change. It is busy while `action` runs, then says `done`, or why it was refused. */
export function ActionButton({ action, done, ...buttonProps }) {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onSuccess: () => done && flashToast(done),
    onError: ({ message, changes = [] }) => flashToast(`${message} ${changes.join(". ")}`.trim(), "danger"),
  });
  return <Button busy={isPending} onClick={() => mutate()} {...buttonProps} />;
}

/** A button that opens `dialog(close)`, as things stand when it is pressed. */
export function DialogButton({ dialog, ...buttonProps }) {
  return <Button aria-haspopup="dialog" onClick={() => openDialog(dialog)} {...buttonProps} />;
}

export function LinkButton({ href, ...buttonProps }) {
  return (
    <Link href={href} asChild>
      <Button {...buttonProps} />
    </Link>
  );
}

/** The older way, which is all that a page served over plain HTTP has. */
function copyByCommand(text) {
  const fill = (event) => {
    event.preventDefault();
    event.clipboardData.setData("text/plain", text);
  };
  document.addEventListener("copy", fill);
  const isCopied = document.execCommand("copy");
  document.removeEventListener("copy", fill);
  return isCopied;
}

async function copy(text) {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    if (!copyByCommand(text))
      throw new Error(`This browser won't copy for us. Select and copy this: ${text}`);
  }
}

export function CopyButton({ text, ...buttonProps }) {
  return <ActionButton icon={Copy} action={() => copy(text)} done="Copied" {...buttonProps} />;
}
