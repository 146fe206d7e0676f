// Only its transitions are used, and they run on a thread that jest lacks. The real one is 300 files to load.
import { View } from "react-native";

export default { View };
