import { Check } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { useSides } from "./use-tracking";

/** A pin can't tell the two sides of a dual carriageway apart. The answer stays up, so that a slip can be mended. */
export function SideQuestion({ token, view }) {
  const { sides, confirm } = useSides(token, view);
  const { pickupSide } = view;
  if (sides.length === 0 || (pickupSide && confirm.isIdle)) return null;
  return (
    <section className="panel tracking-column tracking-question" data-tone={pickupSide ? "good" : "warning"}>
      <h2>Which way were you travelling?</h2>
      <p className="soft" aria-live="polite">
        {pickupSide
          ? `Thank you. The truck will come to the ${pickupSide} side.`
          : "This sends the truck to your side of the road. If you aren't sure, call us."}
      </p>
      {confirm.error && <Notice tone="danger">{confirm.error.message}</Notice>}
      {sides.map(({ side, label }) => (
        <Button
          key={side}
          icon={side === pickupSide ? Check : undefined}
          aria-pressed={side === pickupSide}
          busy={confirm.isPending && confirm.variables === side}
          disabled={confirm.isPending}
          onClick={() => confirm.mutate(side)}
        >
          {label}
        </Button>
      ))}
    </section>
  );
}
