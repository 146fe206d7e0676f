import { createHmac } from "node:crypto";

import bcrypt from "bcryptjs";

/** bcrypt ignores everything after 72 bytes, so it is given a digest of the whole password. */
function condense(password) {
  return createHmac("sha256", "recovery-driver password").update(password.normalize("NFKC")).digest("base64");
}

export function hash({ password, cost }) {
  return bcrypt.hashSync(condense(password), cost);
}

export function matches({ password, passwordHash, cost }) {
  if (passwordHash) return bcrypt.compareSync(condense(password), passwordHash);
  // An unknown account takes as long to refuse as a wrong password.
  hash({ password, cost });
  return false;
}
