import { Image } from "react-native";

export function BrandMark({ size }) {
  return (
    <Image
      aria-hidden
      source={require("../../assets/brand-mark.png")}
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    />
  );
}
