import { expireOffers } from "../services/offer-expiry.mjs";

export default { everyMillis: 500, run: expireOffers };
