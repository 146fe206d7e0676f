// A browser runs transitions itself, so its bundle is spared Reanimated.
export { View as AnimatedView } from "react-native";
