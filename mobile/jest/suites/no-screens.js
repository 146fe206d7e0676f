import { Platform } from "react-native";

import { describeSuite } from "../test-files.cjs";

describeSuite("no-screens", Platform.OS);
