import { Link } from "wouter";

import { Button } from "@/components/ui/button";

export function LinkButton({ href, ...buttonProps }) {
  return (
    <Link href={href} asChild>
      <Button {...buttonProps} />
    </Link>
  );
}
