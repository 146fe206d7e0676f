import "./fact-list.css";

export function FactList({ children }) {
  return <dl className="facts">{children}</dl>;
}

/** Draws nothing when there is nothing to say. */
export function Fact({ label, wide = false, children }) {
  if (children == null || children === false || children === "") return null;
  return (
    <div data-wide={wide}>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}
