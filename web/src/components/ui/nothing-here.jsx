import "./nothing-here.css";

export function NothingHere({ icon: Icon, title, children }) {
  return (
    <div className="nothing-here">
      <Icon size={28} aria-hidden />
      <strong>{title}</strong>
      <p className="muted">{children}</p>
    </div>
  );
}
