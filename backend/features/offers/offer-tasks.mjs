import { SECOND } from "@recovery/common/rules/time-spans";

import { textUnheardOffers } from "./offer-texts.mjs";

export default {
  "text-unheard-offers": { everyMillis: SECOND, run: textUnheardOffers },
};
