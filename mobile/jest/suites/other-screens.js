import { Platform } from "react-native";

import { describeSuite } from "../test-files.cjs";

describeSuite("other-screens", Platform.OS);
