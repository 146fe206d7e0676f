import { Plus } from "lucide-react";

import { LinkButton } from "../components/link-button";

export function NewJobButton() {
  return (
    <LinkButton href="/jobs/new" variant="primary" icon={Plus}>
      New job
    </LinkButton>
  );
}
