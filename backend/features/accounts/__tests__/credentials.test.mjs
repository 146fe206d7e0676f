import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, it } from "node:test";

import { bodyOf, caller } from "../../../../e2e/support/service-client.mjs";
import { refused, withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const newPassword = "a-fresh-password";
const newEmail = () => `${randomUUID()}@example.com`;

describeOnEachDatabase("An operator's email and password", (start) => {
  let service;
  before(async () => (service = await start()));

  const signIn = ({ email, password }) => service.anyone.post("/auth/login", { email, password });
  const issueCode = async ({ id }) =>
    (await bodyOf(service.staff.post(`/dispatch/operators/${id}/reset-code`))).code;
  const ownerOf = async ({ token }) => (await bodyOf(caller(service.url, token).get("/me"))).operator.id;
  /** Two at once, and one more afterwards. */
  const thrice = async (send) => [
    ...(await Promise.all([bodyOf(send()), bodyOf(send())])),
    await bodyOf(send()),
  ];

  it("change only with the present password, and never to another account's email", async () => {
    const [operator, other] = await Promise.all([service.addOperator(), service.addOperator()]);
    const { password } = operator;
    const change = (body) => operator.post("/me/credentials", { password, ...body });
    await refused(change({ password: "a guess", newPassword }), 422, "invalid");
    await refused(change({ email: other.email, newPassword }), 409, "conflict");
    const spare = await bodyOf(signIn(operator));

    const email = newEmail();
    assert.equal((await bodyOf(change({ email: ` ${email.toUpperCase()}` }))).operator.email, email);
    await refused(signIn(operator), 401, "wrong_sign_in");
    await bodyOf(signIn({ email, password }));
    assert.equal(await ownerOf(spare), operator.id);
  });

  it("end other sessions and any reset code with a new password, and answer a retry alike", async () => {
    const operator = await service.addOperator();
    const spare = caller(service.url, (await bodyOf(signIn(operator))).token);
    const [code, key, email] = [await issueCode(operator), withKey(), newEmail()];
    const body = { password: operator.password, newPassword, email };

    await thrice(() => operator.post("/me/credentials", body, key));
    await refused(spare.get("/me"), 401, "unauthorised");
    await refused(
      service.anyone.post("/auth/reset", { email, code, password: newPassword }),
      422,
      "wrong_code",
    );
    await refused(
      operator.post("/me/credentials", { ...body, newPassword: "yet-another-one" }, key),
      422,
      "invalid",
    );
    await bodyOf(signIn({ email, password: newPassword }));
  });

  it("let a retried sign-up in to the one account, and nobody else", async () => {
    const { name, mobile, homePostcode, truckType, truckPlate, password } = await service.addOperator();
    const body = { name, mobile, homePostcode, truckType, truckPlate, password, email: newEmail() };
    const key = withKey();
    const signUp = (changes, headers = key) =>
      service.anyone.post("/auth/signup", { ...body, ...changes }, headers);

    assert.equal(new Set(await Promise.all((await thrice(signUp)).map(ownerOf))).size, 1);
    await refused(signUp({ password: newPassword }), 409, "conflict");
    await refused(signUp({}, withKey()), 409, "conflict");
  });

  it("let a retried reset in, and nobody else who has the spent code", async () => {
    const operator = await service.addOperator();
    const body = { email: operator.email, code: await issueCode(operator), password: newPassword };
    const key = withKey();
    const reset = (changes, headers = key) =>
      service.anyone.post("/auth/reset", { ...body, ...changes }, headers);

    for (const reply of await thrice(reset)) assert.equal(await ownerOf(reply), operator.id);
    await refused(reset({ password: "somebody-elses" }), 422, "wrong_code");
    await refused(reset({}, withKey()), 422, "wrong_code");
  });

  it("confirm a retried deletion to the phone that asked, and to no other", async () => {
    const operator = await service.addOperator();
    const spare = caller(service.url, (await bodyOf(signIn(operator))).token);
    const key = withKey();
    const ask = (phone, headers = key) => phone.post("/me/delete", { password: operator.password }, headers);

    assert.deepEqual(await thrice(() => ask(operator)), [{}, {}, {}]);
    for (const call of [ask(spare), ask(service.anyone), ask(operator, withKey()), ask(operator, {})]) {
      await refused(call, 401, "unauthorised");
    }
  });
});
