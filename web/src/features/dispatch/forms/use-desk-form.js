import { toNestErrors } from "@hookform/resolvers";
import { SETTLE_MILLIS } from "@recovery/common/rules/steady-list";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { get, useForm, useWatch } from "react-hook-form";

import { readDraft, saveDraft } from "../state/drafts";

function resolverOf(check) {
  return (values, context, options) => {
    const { data = {}, fields = {} } = check(values);
    const errors = Object.entries(fields).map(([name, message]) => [name, { type: "validate", message }]);
    return { values: data, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/** The next press goes ahead, so the second half of a double click must find the form still busy. */
const settle = () => new Promise((resolve) => setTimeout(resolve, SETTLE_MILLIS));

/**
 * react-hook-form, with values under the API's field names, so that the server's errors land beside ours.
 * - `initial` may change while the form is open, and a field follows it until it is changed here.
 * - `check(values)` answers `{ data }` or `{ fields }`.
 * - `onSubmit(data, changedData)` sends it. If it throws, the refusal is shown and what was typed stays.
 * - `linked` lists groups of fields that count as changed together.
 * - With a `draftKey`, the changes outlive the form.
 * - `version` is that of the record on screen. The one from when typing began is sent with the data. A `changed`
 *   refusal shows its `changes` once `onChanged()` has settled, and the next press sends the refusal's `version`.
 * - `doubts(data, changedData)` lists sentences about unlikely figures. Each holds the form back once.
 */
export function useDeskForm({ initial, check, onSubmit, linked = [], draftKey, version, onChanged, doubts }) {
  const form = useForm({ defaultValues: initial, resolver: resolverOf(check) });
  const values = useWatch({ control: form.control });
  const { dirtyFields, errors, isSubmitting, submitCount, touchedFields } = form.formState;
  const [refusal, setRefusal] = useState(null);
  const [questions, setQuestions] = useState([]);
  const asked = useRef(new Set());
  const element = useRef(null);
  const versionKey = draftKey && `${draftKey}-version`;
  const seenVersion = useRef(readDraft(versionKey));

  function bindTo(seen) {
    seenVersion.current = seen;
    if (versionKey) saveDraft(versionKey, seen);
  }

  function pickChanged(fields) {
    const groupOf = (name) => linked.find((group) => group.includes(name)) ?? [name];
    const isDirty = (name) => form.getFieldState(name).isDirty;
    return Object.fromEntries(Object.entries(fields).filter(([name]) => groupOf(name).some(isDirty)));
  }

  const followInitial = useEffectEvent(() => {
    const changes = draftKey ? readDraft(draftKey) : pickChanged(form.getValues());
    form.resetDefaultValues(initial);
    form.setValues({ ...initial, ...changes }, { shouldDirty: true });
  });
  const initialKey = JSON.stringify(initial);
  useLayoutEffect(() => followInitial(), [initialKey]);

  /** A value of `undefined` takes a change back. */
  function set(changes) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value === undefined ? initial[name] : value, { shouldDirty: true });
    }
    const typed = pickChanged(form.getValues());
    if (draftKey) saveDraft(draftKey, typed);
    bindTo(Object.keys(typed).length > 0 ? (seenVersion.current ?? version) : undefined);
    // What has changed stays on show while the form is put right.
    setRefusal((shown) => (shown?.code === "changed" ? shown : null));
    setQuestions([]);
    form.trigger();
  }

  function reset() {
    if (draftKey) saveDraft(draftKey, undefined);
    bindTo(undefined);
    setRefusal(null);
    setQuestions([]);
    asked.current.clear();
    form.reset();
  }

  function errorOf(name) {
    const { error, isTouched } = form.getFieldState(name, { errors, touchedFields });
    return refusal?.fields?.[name] ?? (submitCount > 0 || isTouched ? error?.message : undefined);
  }

  /** Props for a control. Its error shows on leaving it, unless it was only tabbed through. */
  function field(name, value = get(values, name), onChange = (changed) => set({ [name]: changed })) {
    function onBlur() {
      if (value !== "")
        form.setValue(name, form.getValues(name), { shouldTouch: true, shouldValidate: true });
    }
    return { name, value, error: errorOf(name), onChange, onBlur };
  }

  async function showChanges(error) {
    await onChanged?.();
    setRefusal(error);
    bindTo(error.version);
    await settle();
  }

  async function send(data) {
    const changedData = pickChanged(data);
    const unasked = (doubts?.(data, changedData) ?? []).filter((doubt) => doubt && !asked.current.has(doubt));
    for (const doubt of unasked) asked.current.add(doubt);
    setQuestions(unasked);
    if (unasked.length > 0) return settle();

    const seen = version !== undefined && { version: seenVersion.current ?? version };
    try {
      await onSubmit({ ...data, ...seen }, { ...changedData, ...seen });
      reset();
    } catch (error) {
      if (error.code === "changed") await showChanges(error).catch(setRefusal);
      else setRefusal(error);
    }
  }

  function submit(event) {
    event.preventDefault();
    element.current = event.currentTarget;
    if (!isSubmitting) form.handleSubmit(send)();
  }

  // In the page's order, and for the server's errors too, which the library's own focusing doesn't cover.
  useEffect(() => element.current?.querySelector("[aria-invalid=true]")?.focus(), [submitCount]);

  const isChanged = Object.keys(dirtyFields).length > 0;
  return { values, isChanged, busy: isSubmitting, refusal, questions, set, reset, errorOf, field, submit };
}
