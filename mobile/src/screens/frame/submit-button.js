import { Banner } from "@/components/banner";
import { Button } from "@/components/button";

/** The main button of a `useForm`, under whatever went wrong that belongs to no one field. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      {form.failure ? <Banner tone="danger" message={form.failure} /> : null}
      <Button size="job" busy={form.busy} onPress={form.submit} {...buttonProps} />
    </>
  );
}
