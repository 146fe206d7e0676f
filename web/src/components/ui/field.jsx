import { useId } from "react";

import "./field.css";

/** A labelled box with its error, or else its hint, beneath it. `onChange` gets the text. */
export function TextField({ label, hint, error, onChange, multiline = false, span, ...boxProps }) {
  const id = useId();
  const Box = multiline ? "textarea" : "input";
  return (
    <div className="field" data-span={span}>
      <label htmlFor={id}>{label}</label>
      <Box
        id={id}
        className="field-box"
        autoComplete="off"
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? `${id}-note` : undefined}
        onChange={(event) => onChange(event.target.value)}
        {...boxProps}
      />
      <FieldNote id={`${id}-note`} error={error} hint={hint} />
    </div>
  );
}

/**
 * A row of options, each `{ value, label, tone? }`. With `multiple`, the value is a list of those ticked.
 * `hideLabel` suits a filter, whose options speak for themselves.
 */
export function ChoiceField({ label, options, value, onChange, error, hint, multiple, hideLabel, span }) {
  const id = useId();
  const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);

  function choose(option) {
    if (!multiple) return onChange(option.value);
    onChange(isChosen(option) ? value.filter((other) => other !== option.value) : [...value, option.value]);
  }

  return (
    <fieldset className="field" data-span={span}>
      <legend className={hideLabel ? "unseen" : undefined}>{label}</legend>
      <div className="choices" data-invalid={Boolean(error)}>
        {options.map((option) => (
          <label key={String(option.value)} data-tone={option.tone ?? "info"}>
            <input
              type={multiple ? "checkbox" : "radio"}
              name={id}
              checked={isChosen(option)}
              aria-invalid={Boolean(error)}
              aria-describedby={error || hint ? `${id}-note` : undefined}
              onChange={() => choose(option)}
            />
            {option.label}
          </label>
        ))}
      </div>
      <FieldNote id={`${id}-note`} error={error} hint={hint} />
    </fieldset>
  );
}

export function FieldNote({ id, error, hint }) {
  if (!error && !hint) return null;
  return (
    <p id={id} className={error ? "field-error" : "muted"}>
      {error ?? hint}
    </p>
  );
}

/** Lays fields out in as many columns as fit. A field with `span="full"` takes a whole row. */
export function FieldGrid({ children }) {
  return <div className="field-grid">{children}</div>;
}
