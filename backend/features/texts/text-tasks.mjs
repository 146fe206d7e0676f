import { SECOND } from "@recovery/common/rules/time-spans";

import { startSendingDueTexts, stopSending } from "./text-sender.mjs";

export default {
  "send-texts": { everyMillis: SECOND, run: startSendingDueTexts, stop: stopSending },
};
