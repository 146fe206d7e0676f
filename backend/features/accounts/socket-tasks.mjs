import { MINUTE } from "@recovery/common/rules/time-spans";

import { closeStaleSockets } from "../../auth/sessions.mjs";

// A sign-out closes its sockets at once. This is for one that another process failed to pass on.
export default { everyMillis: MINUTE, run: (context) => closeStaleSockets(context, "operator") };
