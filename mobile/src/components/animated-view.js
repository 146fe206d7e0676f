import Animated from "react-native-reanimated";

/** A view that honours the CSS `transition…` styles, off the JavaScript thread. */
export const AnimatedView = Animated.View;
