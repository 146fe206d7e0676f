import { randomUUID } from "node:crypto";
import { before, it } from "node:test";

import { HOUR, MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { refused } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const times = (count, send) => Promise.all(Array.from({ length: count }, (unused, index) => send(index)));

describeOnEachDatabase("A lock after wrong guesses", (start) => {
  let service;
  before(async () => (service = await start({ settings: { TRUST_PROXY: "1" } })));

  const send = (path, { email, password }, fields, host = 200) =>
    service.anyone.post(path, { email, password, ...fields }, { "X-Forwarded-For": `198.51.100.${host}` });
  const signIn = (...given) => send("/auth/login", ...given);
  const reset = (...given) => send("/auth/reset", ...given);
  const lockPassword = (operator) => times(15, (host) => signIn(operator, { password: "a guess" }, host));
  const lockCode = (operator) => times(15, (host) => reset(operator, { code: "AAAAAAAA" }, host));
  const issueCode = async ({ id }) =>
    (await bodyOf(service.staff.post(`/dispatch/operators/${id}/reset-code`))).code;

  it("spares a phone that has signed in to that account, and no other", async () => {
    const [own, strangers] = [randomUUID(), randomUUID()];
    const operator = await service.addOperator({ deviceKey: own });
    await service.addOperator({ deviceKey: strangers });
    await signIn(operator, { deviceKey: strangers, password: "a guess" });
    await lockPassword(operator);

    await refused(signIn(operator, { deviceKey: strangers }), 429, "too_many");
    await bodyOf(signIn(operator, { deviceKey: own }));
    await bodyOf(operator.post("/me/delete", { password: operator.password }));
  });

  it("still falls on a known phone for its own guesses", async () => {
    const deviceKey = randomUUID();
    const operator = await service.addOperator({ deviceKey });
    await times(10, (host) => signIn(operator, { deviceKey, password: "a guess" }, host));
    await refused(signIn(operator, { deviceKey }), 429, "too_many");
    await bodyOf(signIn(operator));
  });

  it("doesn't block a fresh reset code", async () => {
    const operator = await service.addOperator();
    const first = await issueCode(operator);
    await lockCode(operator);
    await refused(reset(operator, { code: first }), 429, "too_many");
    await bodyOf(reset(operator, { code: await issueCode(operator) }));
  });

  it("doesn't outlast its length when the clock steps forward and back", async () => {
    const operator = await service.addOperator();
    const code = await issueCode(operator);
    service.advanceClock(2 * HOUR);
    await Promise.all([lockPassword(operator), lockCode(operator)]);
    await refused(signIn(operator), 429, "too_many");
    await refused(reset(operator, { code }), 429, "too_many");

    service.advanceClock(-2 * HOUR + 15 * MINUTE);
    await bodyOf(signIn(operator));
    await bodyOf(reset(operator, { code }));
  });
});
