import { SECOND } from "@recovery/common/rules/time-spans";

import { textOnCallMobile, tidyForgottenCalls } from "./call-upkeep.mjs";

async function run(context) {
  await textOnCallMobile(context);
  await tidyForgottenCalls(context);
}

export default { everyMillis: 5 * SECOND, run };
