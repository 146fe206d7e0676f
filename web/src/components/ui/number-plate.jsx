import "./number-plate.css";

export function NumberPlate({ children }) {
  return <span className="number-plate">{children}</span>;
}
