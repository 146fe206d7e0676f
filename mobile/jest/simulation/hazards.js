// Everything that goes wrong during a simulated shift.
import { api } from "@/services/api-client";
import { readToken } from "@/services/session-token";
import { setOperator, startSession, useSessionStore } from "@/state/session/session-store";

import { bodyOf, caller } from "../backend";
import { answerWith, dropRequest, intercept, loseReply, network } from "../network";
import { coldStart, setSignal } from "../phone";

const serverError = answerWith(500, "internal");
const REQUEST_FAULTS = {
  droppedRequest: dropRequest,
  lostReply: loseReply,
  errorBeforeWrite: serverError,
  errorAfterWrite: (send) => send().then(serverError),
};
const REQUEST_ODDS = { droppedRequest: 0.06, lostReply: 0.08, errorBeforeWrite: 0.03, errorAfterWrite: 0.03 };
const MISHAP_ODDS = { appKill: 0.04, signalLoss: 0.05, endedSession: 0.01, serverKill: 0.004 };
const SIGNAL_RETURN_ODDS = 0.2;

/** Returns the function that makes the network good again. */
export function spoilRequests({ networkDice, count }) {
  return intercept(/./, (send) => {
    const fault = networkDice.pick(REQUEST_ODDS);
    if (!fault) return send();
    count(fault);
    return REQUEST_FAULTS[fault](send);
  });
}

export function sufferMishap({ backend, count }, mishap) {
  count(mishap);
  return {
    appKill: coldStart,
    signalLoss: () => setSignal(false),
    endedSession: async () => caller(backend.url, await readToken()).post("/auth/logout"),
    serverKill: backend.crashAndRestart,
  }[mishap]();
}

export async function riskMishap(shift) {
  if (!network.hasSignal && shift.dice.chance(SIGNAL_RETURN_ODDS)) setSignal(true);
  const mishap = shift.dice.pick(MISHAP_ODDS);
  if (mishap) await sufferMishap(shift, mishap);
}

/** As the operator would after a 401: signs in, and goes back online. */
export async function returnToDuty({ backend, operator: { email, password } }) {
  if (useSessionStore.getState().phase !== "signedIn") {
    await startSession(await bodyOf(backend.anyone.post("/auth/login", { email, password })));
  }
  if (useSessionStore.getState().operator?.online) return;
  await api.patch("/me", { online: true }).then(
    ({ operator }) => setOperator(operator),
    () => {},
  );
}
