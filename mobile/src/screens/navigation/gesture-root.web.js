// A browser handles gestures itself. Gesture Handler brings Reanimated, and the two would be a quarter of its bundle.
export { View as GestureRoot } from "react-native";
