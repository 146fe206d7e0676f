import { useMutation } from "@tanstack/react-query";

import { Button } from "@/components/ui/button";

import { flashToast } from "../state/toast-store";

/** A one-press change. It is busy while `action` runs, then says `done`, or why it was refused. */
export function ActionButton({ action, done, ...buttonProps }) {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onSuccess: () => done && flashToast(done),
    onError: (error) => flashToast(error.message, "danger"),
  });
  return <Button busy={isPending} onClick={() => mutate()} {...buttonProps} />;
}
