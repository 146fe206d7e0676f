import { SECOND } from "@recovery/common/rules/time-spans";

import { startSendingDueTexts, stopSending } from "./text-sender.mjs";

export default { everyMillis: SECOND, run: startSendingDueTexts, stop: stopSending };
