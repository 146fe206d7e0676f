import { createInterface } from "node:readline";
import { Writable } from "node:stream";

import * as accounts from "@recovery/common/schemas/accounts";

import { readConfig } from "../config.mjs";
import { UsageError } from "../errors.mjs";

function checked(schema, label, typed) {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new UsageError(`${label}: ${error.issues[0].message}`);
  return data;
}

/** Typed unseen or piped in. As an argument it would show in the process list and the shell's history. */
async function askForPassword() {
  const terminal = Boolean(process.stdin.isTTY);
  const unseen = new Writable({ write: (chunk, encoding, done) => done() });
  const lines = createInterface({ input: process.stdin, output: unseen, terminal });
  if (terminal) process.stderr.write("Password: ");
  const { value } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (terminal) process.stderr.write("\n");
  return value;
}

async function withStaffService(config, work) {
  const [{ withContext }, staff] = await Promise.all([
    import("../context.mjs"),
    import("../features/staff/staff-accounts.mjs"),
  ]);
  return withContext(config, (context) => work(staff, context));
}

async function add(typedEmail) {
  const config = readConfig(process.env, { serving: false });
  const email = checked(accounts.email, "Email", typedEmail ?? config.staffEmail);
  const password = checked(
    accounts.newPassword,
    "Password",
    typedEmail ? await askForPassword() : config.staffPassword,
  );
  const isNew = await withStaffService(config, ({ addStaff }, context) =>
    addStaff(context, { email, password }),
  );
  console.log(isNew ? `Added ${email}.` : `Set a new password for ${email}, and ended its sessions.`);
}

async function remove(typedEmail) {
  const config = readConfig(process.env, { serving: false });
  const email = checked(accounts.email, "Email", typedEmail);
  const removed = await withStaffService(config, ({ removeStaff }, context) =>
    removeStaff(context, { email }),
  );
  if (!removed) throw new UsageError(`There is no staff account for ${email}.`);
  console.log(`Removed ${email}, and ended its sessions.`);
}

export default function (program) {
  const staff = program.command("staff").description("add or remove back-office accounts");
  staff
    .command("add")
    .description(
      "add an account, or set its password; the password is asked for, or read from standard input",
    )
    .argument("[email]", "without it, STAFF_EMAIL and STAFF_PASSWORD are used")
    .action(add);
  staff
    .command("remove")
    .description("remove an account and end its sessions")
    .argument("<email>")
    .action(remove);
}
