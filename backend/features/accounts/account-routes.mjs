import {
  accountDeletionSchema,
  documentsSchema,
  passwordResetSchema,
  profileChangeSchema,
  signInSchema,
  signUpSchema,
} from "@recovery/common/schemas/accounts";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forAnyone, forOperator } from "../../http/route-options.mjs";
import { deleteAccount } from "./account-deletion.mjs";
import { submitDocuments } from "./documents.mjs";
import { resetPassword } from "./password-reset.mjs";
import { changeProfile, readAccount } from "./profile.mjs";
import { signIn, signOut } from "./sign-in.mjs";
import { signUp } from "./sign-up.mjs";

const attemptOf = ({ body, ip }) => ({ ...body, address: ip });
const writeOf = (request) => ({ operatorId: request.operator.id, key: idempotencyKeyOf(request) });

export default function (app) {
  const { context } = app;

  app.post("/auth/signup", forAnyone({ body: signUpSchema }), (request) =>
    signUp(context, attemptOf(request)),
  );
  app.post("/auth/login", forAnyone({ body: signInSchema }), (request) =>
    signIn(context, attemptOf(request)),
  );
  app.post("/auth/reset", forAnyone({ body: passwordResetSchema }), (request) =>
    resetPassword(context, attemptOf(request)),
  );
  app.post("/auth/logout", forOperator(), async ({ operator, tokenHash }) => {
    await signOut(context, { operator, tokenHash });
    return {};
  });

  app.get("/me", forOperator(), ({ operator }) => readAccount(context, { operator }));
  app.patch("/me", forOperator({ body: profileChangeSchema }), (request) =>
    changeProfile(context, { ...writeOf(request), changes: request.body }),
  );
  app.post("/me/documents", forOperator({ body: documentsSchema }), (request) =>
    submitDocuments(context, { ...writeOf(request), mediaUrls: request.body }),
  );
  app.post("/me/delete", forOperator({ body: accountDeletionSchema }), async (request) => {
    await deleteAccount(context, { ...attemptOf(request), email: request.operator.email });
    return {};
  });
}
