import { Image } from "react-native";

export function AppBadge({ size }) {
  return (
    <Image
      aria-hidden
      source={require("../../assets/app-badge.png")}
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    />
  );
}
