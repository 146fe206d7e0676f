import { X } from "lucide-react";
import { useEffect, useId, useRef } from "react";
import { createPortal } from "react-dom";

import { Button } from "./button";
import "./modal.css";

/** The browser's own modal dialog, open for as long as it is drawn. Focus starts in its first field. */
export function Modal({ title, wide = false, onClose, children }) {
  const titleId = useId();
  const dialog = useRef(null);

  useEffect(() => {
    const opener = document.activeElement;
    dialog.current.showModal();
    dialog.current.querySelector("input, textarea")?.focus();
    return () => opener?.focus();
  }, []);

  return createPortal(
    <dialog ref={dialog} className="modal" data-wide={wide} aria-labelledby={titleId} onClose={onClose}>
      <div className="modal-head">
        <h2 id={titleId}>{title}</h2>
        <Button variant="quiet" icon={X} aria-label="Dismiss" onClick={onClose} />
      </div>
      {children}
    </dialog>,
    document.body,
  );
}
