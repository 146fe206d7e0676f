import Warehouse from "lucide-react-native/icons/warehouse";

import { SquareButton } from "@/components/square-button";
import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";

import { QuickMessages } from "./quick-messages";
import { useContacts } from "./use-contacts";

/** What the contact bar has no room for in large text, for the screen to show in its content. */
export function ContactExtras(props) {
  return useIsTextLarge() ? <Extras {...props} /> : null;
}

function Extras({ job, children }) {
  const contacts = useContacts(job);
  return (
    <>
      <LineNote {...contacts} />
      {children}
      {contacts.callGarage ? <GarageButton onPress={contacts.callGarage} /> : null}
      <QuickMessages label="Quick messages" job={job} disabledReason={contacts.whyNoText} />
    </>
  );
}

export function LineNote({ lineNote }) {
  if (!lineNote) return null;
  return (
    <Type variant="label" tone="warning">
      {lineNote}
    </Type>
  );
}

export function GarageButton(props) {
  return (
    <SquareButton icon={Warehouse} label="Call garage" accessibilityLabel="Call garage or yard" {...props} />
  );
}
