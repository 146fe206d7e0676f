import {
  accountDeletionSchema,
  documentsSchema,
  passwordResetSchema,
  profileChangeSchema,
  signInSchema,
  signUpSchema,
} from "@recovery/common/schemas/accounts";

import { deleteAccount } from "../services/account-deletion.mjs";
import { submitDocuments } from "../services/documents.mjs";
import { idempotencyKeyOf } from "../services/idempotency.mjs";
import { resetPassword } from "../services/password-reset.mjs";
import { changeProfile, readAccount } from "../services/profile.mjs";
import { signIn, signOut } from "../services/sign-in.mjs";
import { signUp } from "../services/sign-up.mjs";

const forAnyone = (body) => ({ config: { access: "public" }, schema: { body } });
const forOperator = (body) => ({ config: { access: "operator" }, schema: body && { body } });

const attemptOf = ({ body, ip }) => ({ ...body, address: ip });
const writeOf = (request) => ({ operatorId: request.operator.id, key: idempotencyKeyOf(request) });

export default function (app) {
  const { context } = app;

  app.post("/auth/signup", forAnyone(signUpSchema), (request) => signUp(context, attemptOf(request)));
  app.post("/auth/login", forAnyone(signInSchema), (request) => signIn(context, attemptOf(request)));
  app.post("/auth/reset", forAnyone(passwordResetSchema), (request) =>
    resetPassword(context, attemptOf(request)),
  );
  app.post("/auth/logout", forOperator(), async ({ operator, tokenHash }) => {
    await signOut(context, { operator, tokenHash });
    return {};
  });

  app.get("/me", forOperator(), ({ operator }) => readAccount(context, { operator }));
  app.patch("/me", forOperator(profileChangeSchema), (request) =>
    changeProfile(context, { ...writeOf(request), changes: request.body }),
  );
  app.post("/me/documents", forOperator(documentsSchema), (request) =>
    submitDocuments(context, { ...writeOf(request), mediaUrls: request.body }),
  );
  app.post("/me/delete", forOperator(accountDeletionSchema), async (request) => {
    await deleteAccount(context, { ...attemptOf(request), email: request.operator.email });
    return {};
  });
}
