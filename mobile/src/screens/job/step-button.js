import { Button } from "@/components/button";
import { useSettled } from "@/hooks/use-settled";

/** A button that moves the job on. It can't be pressed in the moment after it takes another's place. */
export function StepButton(props) {
  const isSettled = useSettled(props.label);
  return <Button size="job" {...props} {...(isSettled ? null : { disabled: true })} />;
}
