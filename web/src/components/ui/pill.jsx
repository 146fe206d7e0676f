import "./pill.css";

/** `tone` is neutral, info, good, warning or danger. */
export function Pill({ tone = "neutral", icon: Icon, children }) {
  return (
    <span className="pill" data-tone={tone}>
      {Icon && <Icon size={14} aria-hidden />}
      {children}
    </span>
  );
}
