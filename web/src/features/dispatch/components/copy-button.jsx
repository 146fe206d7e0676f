import { Copy } from "lucide-react";

import { ActionButton } from "./action-button";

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
