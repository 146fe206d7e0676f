// A phone tells the list whenever a row moves.
export { FlatList as LiveList } from "react-native";
