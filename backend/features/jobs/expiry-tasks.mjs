import { expireOffers } from "./offer-expiry.mjs";

export default { everyMillis: 500, run: expireOffers };
