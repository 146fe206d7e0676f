import { HOUR } from "@recovery/common/rules/time-spans";

import { purgeAbandonedUploads } from "./upload-parts.mjs";

export default {
  "purge-abandoned-uploads": { everyMillis: HOUR, run: purgeAbandonedUploads },
};
