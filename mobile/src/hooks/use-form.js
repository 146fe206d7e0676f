import { checkForm } from "@recovery/common/schemas/fields";
import { useRef, useState } from "react";

/**
 * A form checked by the same schema as the server. `onSubmit` gets the tidied values. When it throws,
 * the server's field errors stand by their fields, and any other error becomes `failure`.
 */
export function useForm({ schema, initialValues, onSubmit }) {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [unfocusable, setUnfocusable] = useState(null);
  const [busy, setBusy] = useState(false);
  const inputs = useRef({});

  function setValue(name, value) {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors(({ [name]: mended, ...others }) => others);
  }

  // Focusing scrolls a field into view. A choice takes no focus, so its error is repeated as the `failure`.
  function showErrors(fields) {
    setErrors(fields);
    const first = Object.keys(values).find((name) => fields[name]);
    inputs.current[first]?.focus();
    setUnfocusable(inputs.current[first] ? null : first);
  }

  async function submit() {
    if (busy) return;
    const { data, fields = {} } = checkForm(schema, values);
    setFailure(null);
    showErrors(fields);
    if (!data) return;
    setBusy(true);
    try {
      await onSubmit(data);
    } catch (error) {
      if (Object.keys(values).some((name) => error.fields?.[name])) showErrors(error.fields);
      else setFailure(error.message);
    } finally {
      setBusy(false);
    }
  }

  return {
    values,
    errors,
    failure: failure ?? errors[unfocusable],
    busy,
    changed: Object.keys(values).some((name) => values[name] !== initialValues[name]),
    setValue,
    submit,
    focus: (name) => inputs.current[name]?.focus(),
    /** The props of a `TextField`. */
    field: (name) => ({
      ref: (input) => {
        inputs.current[name] = input;
      },
      value: values[name],
      error: errors[name],
      onChangeText: (text) => setValue(name, text),
    }),
    /** The props of a `ChoiceGroup`. */
    choice: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => setValue(name, value),
    }),
  };
}
