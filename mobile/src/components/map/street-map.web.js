// react-native-maps can't load in a browser, which always shows the drawn locator.
export { Locator as StreetMap } from "@/components/map/locator";
