import { Platform } from "react-native";

import { describeSuite } from "../test-files.cjs";

describeSuite("job-screens", Platform.OS);
