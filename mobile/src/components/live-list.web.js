import { createContext, use, useEffect, useRef, useState } from "react";
import { FlatList, View } from "react-native";

const ContentHeight = createContext(0);

function Row({ index, onLayout, onFocusCapture, style, children }) {
  const row = useRef(null);
  const contentHeight = use(ContentHeight);
  useEffect(() => {
    row.current.measure((x, y, width, height) =>
      onLayout({ nativeEvent: { layout: { x, y, width, height } } }),
    );
  }, [index, contentHeight, onLayout]);
  return (
    <View ref={row} onLayout={onLayout} onFocusCapture={onFocusCapture} style={style}>
      {children}
    </View>
  );
}

/**
 * A FlatList whose rows come and go. A browser reports a row's change of size but not of place, and a list
 * that has lost track of its rows draws every one of them. So rows that may have moved are measured again.
 */
export function LiveList(props) {
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ContentHeight value={contentHeight}>
      <FlatList
        {...props}
        CellRendererComponent={Row}
        onContentSizeChange={(_, height) => setContentHeight(height)}
      />
    </ContentHeight>
  );
}
