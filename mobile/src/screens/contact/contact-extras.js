import Warehouse from "lucide-react-native/icons/warehouse";

import { SquareButton } from "@/components/square-button";
import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";

import { NoAnswerStrip } from "./no-answer-strip";
import { QuickMessages } from "./quick-messages";
import { useContacts } from "./use-contacts";

/** What the contact bar has no room for in large text, for the screen to show in its content. */
export function ContactExtras({ job, children }) {
  const contacts = useContacts(job);
  if (!useIsTextLarge()) return null;
  return (
    <>
      <ContactNotes {...contacts} />
      {children}
      {contacts.callGarage ? <GarageButton onPress={contacts.callGarage} /> : null}
      <QuickMessages label="Quick messages" parties={contacts.parties} disabledReason={contacts.whyNoText} />
    </>
  );
}

export function ContactNotes({ parties, lineNote }) {
  return (
    <>
      <NoAnswerStrip parties={parties} />
      {lineNote ? (
        <Type variant="label" tone="warning">
          {lineNote}
        </Type>
      ) : null}
    </>
  );
}

export function GarageButton(props) {
  return (
    <SquareButton icon={Warehouse} label="Call garage" accessibilityLabel="Call garage or yard" {...props} />
  );
}
