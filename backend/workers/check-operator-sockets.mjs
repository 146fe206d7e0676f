import { MINUTE } from "@recovery/common/rules/time-spans";

import { closeStaleSockets } from "../services/sessions.mjs";

// A sign-out closes its sockets at once. This is for one that another process failed to pass on.
export default { everyMillis: MINUTE, run: (context) => closeStaleSockets(context, "operator") };
