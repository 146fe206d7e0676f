import { X } from "lucide-react";
import { useEffect, useEffectEvent, useId, useRef } from "react";

import { Button } from "./button";
import "./drawer.css";

/** A detail pane. It is not modal, so the list beside it and a ringing call above it stay in reach. */
export function Drawer({ title, badges, onClose, children }) {
  const titleId = useId();
  const pane = useRef(null);

  useEffect(() => {
    const opener = document.activeElement;
    const element = pane.current;
    element.focus();
    return () => {
      const hasLostFocus =
        document.activeElement === document.body || element.contains(document.activeElement);
      if (hasLostFocus) opener?.focus();
    };
  }, []);

  // Heard from the whole page, since a button that has done its work may take the focus away with it.
  const closeOnEscape = useEffectEvent(({ key, target }) => {
    if (key === "Escape" && !target.closest("dialog, [type=search]")) onClose();
  });
  useEffect(() => {
    const listener = (event) => closeOnEscape(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);

  return (
    <div ref={pane} className="drawer" role="dialog" aria-labelledby={titleId} tabIndex={-1}>
      <div className="drawer-head">
        <h2 id={titleId}>{title}</h2>
        {badges}
        <Button variant="quiet" icon={X} aria-label="Close details" onClick={onClose} />
      </div>
      <div className="drawer-body">{children}</div>
    </div>
  );
}

export function DrawerSection({ title, aside, children }) {
  return (
    <section className="drawer-section" aria-label={title}>
      <div className="drawer-section-head">
        <h3>{title}</h3>
        {aside}
      </div>
      {children}
    </section>
  );
}
