import { Search } from "lucide-react";
import { useEffect, useEffectEvent, useState } from "react";

const PAUSE_MILLIS = 250;

/** Calls `onSearch` once the typing pauses. */
export function SearchBox({ label, placeholder, value, onSearch }) {
  const [typed, setTyped] = useState(value);
  const [searched, setSearched] = useState(value);
  if (value !== searched) {
    setSearched(value);
    // The address was changed from elsewhere, such as by the Back button.
    if (value !== typed.trim()) setTyped(value);
  }

  const search = useEffectEvent(() => typed.trim() !== value && onSearch(typed.trim()));
  useEffect(() => {
    const timer = setTimeout(() => search(), PAUSE_MILLIS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <div className="search-box">
      <Search size={18} aria-hidden />
      <input
        type="search"
        className="field-box"
        aria-label={label}
        placeholder={placeholder}
        maxLength={80}
        value={typed}
        onChange={(event) => setTyped(event.target.value)}
        // In a dialog, Enter would send the form around it.
        onKeyDown={(event) => event.key === "Enter" && event.preventDefault()}
      />
    </div>
  );
}
