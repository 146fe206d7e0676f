import { useState } from "react";
import { flushSync } from "react-dom";

import { changeDraft, useDraftStore } from "../state/session-store";

const UNTRIED = { tried: false, visited: [], refusal: null };

function useChanges(draftKey) {
  const stored = useDraftStore((drafts) => drafts[draftKey]);
  const local = useState();
  return draftKey ? [stored, (change) => changeDraft(draftKey, change)] : local;
}

/**
 * `check(values)` answers `{ data }` or `{ fields }`, and `onSubmit(data, changedNames)` sends it. Values are
 * kept under the API's field names, so that the server's errors land beside the same fields as ours.
 * Only what was changed is held, over `initial`; with a `draftKey` that outlives the form.
 */
export function useForm({ initial, check, onSubmit, draftKey }) {
  const [changes, setChanges] = useChanges(draftKey);
  const [{ tried, visited, refusal }, setProgress] = useState(UNTRIED);
  const [busy, setBusy] = useState(false);
  const values = { ...initial, ...changes };
  const { data, fields } = check(values);
  const update = (change) => setProgress((progress) => ({ ...progress, ...change }));

  /** A value of `undefined` takes a change back, so that the field follows `initial` again. */
  function set(changed) {
    setChanges((earlier) => {
      const held = Object.entries({ ...earlier, ...changed }).filter(([, value]) => value !== undefined);
      return held.length > 0 ? Object.fromEntries(held) : undefined;
    });
    update({ refusal: null });
  }

  function reset() {
    setChanges(() => undefined);
    setProgress(UNTRIED);
  }

  function errorOf(name) {
    return refusal?.fields?.[name] ?? (tried || visited.includes(name) ? fields?.[name] : undefined);
  }

  function setOne(name, value) {
    set({ [name]: value === initial[name] ? undefined : value });
  }

  /** Props for a control. Its error shows on leaving it, unless it was only tabbed through. */
  function field(name, value = values[name], onChange = (changed) => setOne(name, changed)) {
    const onBlur = () => value !== "" && update({ visited: [...visited, name] });
    return { name, value, error: errorOf(name), onChange, onBlur };
  }

  async function submit(event) {
    event.preventDefault();
    if (busy) return;
    const form = event.currentTarget;
    const showErrors = (change) => {
      flushSync(() => update(change));
      form.querySelector("[aria-invalid=true]")?.focus();
    };
    if (fields) return showErrors({ tried: true });
    setBusy(true);
    try {
      await onSubmit(data, Object.keys(changes ?? {}));
      reset();
    } catch (error) {
      showErrors({ refusal: error });
    } finally {
      setBusy(false);
    }
  }

  return { values, data, isChanged: Boolean(changes), busy, refusal, set, reset, errorOf, field, submit };
}
