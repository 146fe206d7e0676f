import { createContext, useContext } from "react";
import { View } from "react-native";

import { Type } from "@/components/type";

export const UnpinnedTitleContext = createContext(null);

/** With large text the title leaves the header, and the screen puts this at the top of its content. */
export function useUnpinnedTitle() {
  return useContext(UnpinnedTitleContext);
}

export function FrameTitle({ title, subtitle, large }) {
  return (
    <View>
      <Type role="heading" aria-level={1} variant={large ? "title" : "heading"}>
        {title}
      </Type>
      {subtitle ? (
        <Type variant="small" tone="muted">
          {subtitle}
        </Type>
      ) : null}
    </View>
  );
}
