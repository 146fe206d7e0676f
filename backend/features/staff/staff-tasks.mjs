import { SECOND } from "@recovery/common/rules/time-spans";

import { closeStaleSockets } from "../../auth/sessions.mjs";

// Staff sessions expire, and `staff remove` runs in a process of its own, so nothing announces either.
export default { everyMillis: SECOND, run: (context) => closeStaleSockets(context, "staff") };
