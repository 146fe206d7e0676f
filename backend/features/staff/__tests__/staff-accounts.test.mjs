import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, it } from "node:test";

import { bodyOf, caller, STAFF } from "../../../../e2e/support/service-client.mjs";
import { refused, withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { addStaff } from "../staff-accounts.mjs";

const newAccount = () => ({ email: `${randomUUID()}@example.com`, password: "day-desk-password" });
const emailsSeenBy = async (desk) =>
  (await bodyOf(desk.get("/dispatch/staff"))).staff.map(({ email }) => email);
const remove = (desk, { id }, headers) => desk.post(`/dispatch/staff/${id}/remove`, {}, headers);

async function signedIn(service, account) {
  const { token, staff } = await bodyOf(service.anyone.post("/dispatch/login", account));
  return { ...staff, ...caller(service.url, token) };
}

describeOnEachDatabase("Staff accounts", (start) => {
  let service;
  before(async () => (service = await start()));

  it("are signed out by a key that opens nothing and ends no other session", async () => {
    const { token, signOutKey } = await bodyOf(service.anyone.post("/dispatch/login", STAFF));
    const statusWith = async (secret) => (await caller(service.url, secret).get("/dispatch/me")).status;
    assert.deepEqual([await statusWith(token), await statusWith(signOutKey)], [200, 401]);

    for (let tries = 0; tries < 2; tries += 1)
      await bodyOf(service.anyone.post("/auth/staff-logout", { signOutKey }));
    assert.equal(await statusWith(token), 401);
    const { actions } = await bodyOf(service.staff.get("/dispatch/actions"));
    assert.equal(actions.filter(({ action }) => action === "POST /dispatch/logout").length, 1);
  });

  it("are added, listed and removed, each once however often it is sent, and stand in the audit log", async () => {
    const [account, adding, removing] = [newAccount(), withKey(), withKey()];
    const add = () => bodyOf(service.staff.post("/dispatch/staff", account, adding));
    assert.deepEqual(await add(), await add());
    const colleague = await signedIn(service, account);
    assert.deepEqual((await emailsSeenBy(colleague)).sort(), [account.email, STAFF.email].sort());

    await bodyOf(remove(service.staff, colleague, removing));
    await bodyOf(remove(service.staff, colleague, removing));
    await refused(remove(service.staff, colleague), 404, "not_found");
    await refused(colleague.get("/dispatch/me"), 401, "unauthorised");
    assert.deepEqual(await emailsSeenBy(service.staff), [STAFF.email]);
    const [latest] = (await bodyOf(service.staff.get("/dispatch/actions"))).actions;
    assert.deepEqual([latest.staffEmail, latest.subjectEmail], [STAFF.email, account.email]);

    await bodyOf(service.staff.post("/dispatch/staff", account));
    assert.equal((await signedIn(service, account)).id, colleague.id);
  });

  it("can't be taken over by adding the same email", async () => {
    const takeOver = { email: STAFF.email.toUpperCase(), password: "somebody-elses" };
    await refused(service.staff.post("/dispatch/staff", takeOver), 409, "conflict");
    await refused(service.anyone.post("/dispatch/login", takeOver), 401, "wrong_sign_in");
  });

  it("keep their last one, also when two remove each other at once", async () => {
    const own = await start();
    let survivor = await signedIn(own, STAFF);
    for (let round = 0; round < 5; round += 1) {
      const account = newAccount();
      await bodyOf(survivor.post("/dispatch/staff", account));
      const pair = [survivor, await signedIn(own, account)];
      const replies = await Promise.all([remove(pair[0], pair[1]), remove(pair[1], pair[0])]);
      assert.equal(replies.filter(({ status }) => status === 200).length, 1);
      survivor = pair[replies.findIndex(({ status }) => status === 200)];
      assert.deepEqual(await emailsSeenBy(survivor), [survivor.email]);
    }
    await refused(remove(survivor, survivor), 409, "conflict");
  });

  it("open to a browser that has signed in before, and to a new password, whatever strangers guess", async () => {
    const [account, deviceKey] = [newAccount(), randomUUID()];
    const signIn = (changes) => service.anyone.post("/dispatch/login", { ...account, ...changes });
    await addStaff(service.context, account);
    await bodyOf(signIn({ deviceKey }));
    await Promise.all(Array.from({ length: 15 }, () => signIn({ password: "a guess" })));

    await refused(signIn(), 429, "too_many");
    await bodyOf(signIn({ deviceKey }));
    await addStaff(service.context, account);
    await bodyOf(signIn());
  });
});
