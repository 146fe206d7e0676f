import { useState } from "react";

import { Button } from "@/components/ui/button";

/** A button that opens `dialog(close)`. */
export function DialogButton({ dialog, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && dialog(() => setIsOpen(false))}
    </>
  );
}
