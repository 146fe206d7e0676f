import { View } from "react-native";

import { Type } from "@/components/type";

/** The side of a dual carriageway and where to join it, from `describeWayIn`. */
export function WayIn({ wayIn }) {
  if (!wayIn) return null;
  return (
    <View accessible>
      <Type variant="heading" tone={wayIn.isConfirmed ? "plain" : "warning"}>
        {wayIn.headline}
      </Type>
      {wayIn.advice ? (
        <Type variant="heading" tone={wayIn.isConfirmed ? "good" : "soft"}>
          {wayIn.advice}
        </Type>
      ) : null}
    </View>
  );
}
