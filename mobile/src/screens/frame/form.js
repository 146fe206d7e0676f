// Joins react-hook-form to the app's fields and to the server's refusals.
import { zodResolver } from "@hookform/resolvers/zod";
import { useImperativeHandle, useState } from "react";
import { useController, useForm } from "react-hook-form";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ChoiceGroup } from "@/components/choice-group";
import { TextField } from "@/components/text-field";

/**
 * A form checked by the same schema as the server. `onSubmit` gets the tidied values. When it throws,
 * the server's field errors stand by their fields, and any other error becomes `failure`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, reValidateMode: "onSubmit" });
  const { errors, isDirty, isSubmitting } = form.formState;
  const [repeated, repeatErrorOf] = useState(null);

  async function send(values) {
    try {
      await onSubmit(values);
    } catch ({ fields, message }) {
      const names = Object.keys(defaultValues).filter((name) => fields?.[name]);
      for (const name of names)
        form.setError(name, { message: fields[name] }, { shouldFocus: name === names[0] });
      if (!names.length) form.setError("root", { message });
    }
  }

  return {
    ...form,
    busy: isSubmitting,
    isUnsaved: isDirty && !isSubmitting,
    failure: (errors.root ?? errors[repeated])?.message,
    repeatErrorOf,
    submit() {
      if (isSubmitting) return;
      repeatErrorOf(null);
      form.handleSubmit(send)();
    },
  };
}

/** An error goes as soon as its field is changed, and is not raised again until the next submit. */
function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  function onChange(value) {
    field.onChange(value);
    if (fieldState.error) form.clearErrors(name);
  }
  return { ref: field.ref, value: field.value, error: fieldState.error?.message, onChange };
}

export function FormField({ form, name, as: Field = TextField, ...props }) {
  const { onChange, ...field } = useField(form, name);
  return <Field {...props} {...field} error={field.error ?? props.error} onChangeText={onChange} />;
}

export function FormChoice({ form, name, as: Choice = ChoiceGroup, ...props }) {
  const { ref, ...field } = useField(form, name);
  // Focusing scrolls a field into view. A choice takes no focus, so its error is repeated as the `failure`.
  useImperativeHandle(ref, () => ({ focus: () => form.repeatErrorOf(name) }));
  return <Choice {...props} {...field} />;
}

/** Whatever went wrong that belongs to no one field. */
export function FormFailure({ form }) {
  return form.failure ? <Banner tone="danger" message={form.failure} /> : null;
}

export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <FormFailure form={form} />
      <Button size="job" busy={form.busy} onPress={form.submit} {...buttonProps} />
    </>
  );
}
