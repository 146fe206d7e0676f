import { describeRough } from "@recovery/common/rules/rough-places";
import { tidyTyped } from "@recovery/common/rules/typed-text";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useCombobox } from "downshift";
import { useEffect, useEffectEvent, useId, useState } from "react";

import { Button } from "@/components/ui/button";
import { FieldNote } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";

import { placesQuery } from "./place-queries";

const { InputBlur, InputKeyDownEscape } = useCombobox.stateChangeTypes;

/** Leaving the box chooses nothing: a truck must not be sent to a guess that nobody read. */
function stateReducer(state, { type, changes }) {
  return type === InputBlur || type === InputKeyDownEscape ? { ...changes, selectedItem: null } : changes;
}

/** A warning must be seen, and a side of the road that nobody gave must be chosen. */
function isSafeUnread([first, ...others]) {
  return !first.warning && !others.some(({ side }) => side && first.side && side !== first.side);
}

/** The box and its suggestions. Text that can mean only one place, such as coordinates, chooses it unasked. */
export function PlaceSearch({ label, name, text, isChosen, near, hint, error, onType, onChoose }) {
  const noteId = useId();
  const isSearching = !isChosen && Boolean(tidyTyped(text));
  const search = useQuery({
    ...placesQuery(tidyTyped(text), near),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });
  const found = isSearching && !search.isPlaceholderData ? search.data : undefined;
  const places = (isSearching && search.data?.places) || [];
  // Fast hands press Enter before the reply comes. It then counts for that text alone.
  const [entered, setEntered] = useState(null);

  const [first] = found?.places ?? [];
  const unasked =
    first && !first.atSea && (found.certain || (entered === text && isSafeUnread(found.places)))
      ? first
      : null;
  // Coordinates may still be being typed, so their text stays in the box.
  const choose = useEffectEvent((place) => onChoose(found.certain ? { ...place, typed: text } : place));
  useEffect(() => {
    if (unasked) choose(unasked);
  }, [unasked]);

  const box = useCombobox({
    items: places,
    itemToString: () => text,
    inputValue: text,
    selectedItem: null,
    defaultHighlightedIndex: 0,
    stateReducer,
    onSelectedItemChange: ({ selectedItem }) => selectedItem && onChoose(selectedItem),
  });
  const isListing = box.isOpen && places.length > 0 && !search.data.certain;

  function onKeyDown(event) {
    const isEnter = event.key === "Enter" && !event.ctrlKey && !event.metaKey;
    const isEarly = isEnter && isSearching && !found && !search.error;
    if (isEarly) {
      setEntered(text);
      event.preventDefault();
    }
    // The list has these keys while it shows. Otherwise they are the form's, or the dialog's.
    if (isEarly || (isListing && (isEnter || event.key === "Escape"))) event.stopPropagation();
    if (event.key === "Enter" || event.key === "Escape") {
      event.nativeEvent.preventDownshiftDefault = isEarly || !event.isPropagationStopped();
    }
  }

  function onChange({ target }) {
    setEntered(null);
    onType(target.value);
  }

  const cause = isSearching ? (search.error?.message ?? found?.message) : undefined;
  const advice = cause ?? (first && !found.certain ? "Choose one of the suggestions." : undefined);
  const shownError = (error || (cause && !box.isOpen)) && (advice ?? error);
  return (
    <div className="field place-search">
      <label {...box.getLabelProps()}>{label}</label>
      <div className="place-search-anchor">
        <input
          className="field-box"
          placeholder="Street, shop, junction, postcode or map link"
          spellCheck={false}
          {...box.getInputProps({ name, onChange, onKeyDown })}
          aria-expanded={isListing}
          aria-invalid={Boolean(shownError)}
          aria-describedby={noteId}
          {...(!isListing && { "aria-activedescendant": undefined })}
        />
        <ul className="place-search-list" hidden={!isListing} {...box.getMenuProps()}>
          {isListing &&
            places.map((place, index) => (
              <li
                key={index}
                {...box.getItemProps({ item: place, index })}
                aria-selected={index === box.highlightedIndex}
              >
                <b>{place.label}</b>
                <span className="muted">
                  {[describeRough(place.radiusMetres), place.warning].filter(Boolean).join(". ")}
                </span>
              </li>
            ))}
        </ul>
      </div>
      <FieldNote
        id={noteId}
        error={shownError || undefined}
        hint={advice ?? (isSearching && !found ? "Searching…" : hint)}
      />
      {first?.atSea && <SeaQuestion places={found.places} onChoose={onChoose} />}
    </div>
  );
}

function SeaQuestion({ places: [atSea, onLand], onChoose }) {
  return (
    <Notice tone="warning" title="That pin is out at sea. Is it right?">
      <p>{onLand ? "The longitude may have lost its minus sign." : "Check the figures with the caller."}</p>
      <div className="cluster">
        {onLand && (
          <Button variant="primary" onClick={() => onChoose(onLand)}>
            No, use {onLand.town}
          </Button>
        )}
        <Button onClick={() => onChoose(atSea)}>Yes, keep it</Button>
      </div>
    </Notice>
  );
}
