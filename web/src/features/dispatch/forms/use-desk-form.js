import { toNestErrors } from "@hookform/resolvers";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { get, useForm, useWatch } from "react-hook-form";

import { readDraft, saveDraft } from "../state/session-store";

function resolverOf(check) {
  return (values, context, options) => {
    const { data = {}, fields = {} } = check(values);
    const errors = Object.entries(fields).map(([name, message]) => [name, { type: "validate", message }]);
    return { values: data, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/**
 * react-hook-form, with values under the API's field names, so that the server's errors land beside ours.
 * - `initial` may change while the form is open, and a field follows it until it is changed here.
 * - `check(values)` answers `{ data }` or `{ fields }`.
 * - `onSubmit(data, changedData)` sends it. If it throws, the refusal is shown and what was typed stays.
 * - `linked` lists groups of fields that count as changed together.
 * - With a `draftKey`, the changes outlive the form.
 */
export function useDeskForm({ initial, check, onSubmit, linked = [], draftKey }) {
  const form = useForm({ defaultValues: initial, resolver: resolverOf(check) });
  const values = useWatch({ control: form.control });
  const { dirtyFields, errors, isSubmitting, submitCount, touchedFields } = form.formState;
  const [refusal, setRefusal] = useState(null);
  const element = useRef(null);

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
    if (draftKey) saveDraft(draftKey, pickChanged(form.getValues()));
    setRefusal(null);
    form.trigger();
  }

  function reset() {
    if (draftKey) saveDraft(draftKey, undefined);
    setRefusal(null);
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

  async function send(data) {
    try {
      await onSubmit(data, pickChanged(data));
      reset();
    } catch (error) {
      setRefusal(error);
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
  return { values, isChanged, busy: isSubmitting, refusal, set, reset, errorOf, field, submit };
}
