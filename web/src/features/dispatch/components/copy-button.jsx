import { Copy } from "lucide-react";

import { ActionButton } from "./action-button";

async function copy(text) {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    // A page served over plain HTTP has no clipboard.
    throw new Error(`This browser won't copy for us. Select and copy this: ${text}`);
  }
}

export function CopyButton({ text, ...buttonProps }) {
  return <ActionButton icon={Copy} action={() => copy(text)} done="Copied" {...buttonProps} />;
}
