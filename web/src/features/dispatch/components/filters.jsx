import { Search } from "lucide-react";
import { useEffect, useEffectEvent, useState } from "react";
import { useSearchParams } from "wouter";

import { ChoiceField, TextField } from "@/components/ui/field";

const PAUSE_MILLIS = 250;
// Without a limit, the browser's box takes a year of six figures.
const LAST_DATE = "2999-12-31";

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

/** `labels` maps each value of a filter to its name. */
export function FilterChoice({ labels, value, onChange }) {
  const options = Object.entries(labels).map(([option, label]) => ({ value: option, label }));
  return <ChoiceField label="Show" hideLabel options={options} value={value} onChange={onChange} />;
}

export function DateFilter(fieldProps) {
  return <TextField type="date" max={LAST_DATE} {...fieldProps} />;
}

/** A year that is still being typed reads as 0002 or 0020. */
export const wholeDate = (date) => (date >= "2000" ? date : "");

/** A filter that lives in the address, so that a reload or a shared link shows the same list. */
export function useUrlFilter(name, fallback = "") {
  const [params, setParams] = useSearchParams();

  function setValue(value) {
    const next = new URLSearchParams(window.location.search);
    if (value === fallback) next.delete(name);
    else next.set(name, value);
    setParams(next, { replace: true });
  }

  return [params.get(name) ?? fallback, setValue];
}
