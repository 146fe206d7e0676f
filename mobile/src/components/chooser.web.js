import { createContext, useContext, useState } from "react";

import { Button } from "./button";
import { Sheet } from "./sheet";

// The action sheet's library warns in a browser, and its text there ignores the font size.
const ChooserContext = createContext(null);

export function ChooserProvider({ children }) {
  const [choice, setChoice] = useState(null);

  function pick(index) {
    setChoice(null);
    choice.onChosen(index);
  }

  return (
    <ChooserContext value={setChoice}>
      {children}
      <Sheet visible={Boolean(choice)} title={choice?.title} onClose={() => setChoice(null)}>
        {choice?.labels.map((label, index) => (
          <Button key={label} variant="secondary" size="job" label={label} onPress={() => pick(index)} />
        ))}
      </Sheet>
    </ChooserContext>
  );
}

export function useChooser() {
  return useContext(ChooserContext);
}
