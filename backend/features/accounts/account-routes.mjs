import {
  accountDeletionSchema,
  credentialsChangeSchema,
  documentsSchema,
  passwordResetSchema,
  profileChangeSchema,
  signInSchema,
  signUpSchema,
} from "@recovery/common/schemas/accounts";

import { bearerToken } from "../../auth/guard.mjs";
import { ApiError } from "../../errors.mjs";
import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forAnyone, forOperator } from "../../http/route-options.mjs";
import { deleteAccount, wasDeletedBy } from "./account-deletion.mjs";
import { changeCredentials } from "./credentials-change.mjs";
import { submitDocuments } from "./documents.mjs";
import { resetPassword } from "./password-reset.mjs";
import { changeProfile, readAccount } from "./profile.mjs";
import { signIn, signOut } from "./sign-in.mjs";
import { signUp } from "./sign-up.mjs";

const attemptOf = (request) => ({ ...request.body, address: request.ip, key: idempotencyKeyOf(request) });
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
  app.post("/me/credentials", forOperator({ body: credentialsChangeSchema }), (request) => {
    const { operator, tokenHash, body: changes } = request;
    return changeCredentials(context, { operator, tokenHash, changes, key: idempotencyKeyOf(request) });
  });

  /** The session goes with the account, so a repeated deletion is refused before its handler runs. */
  async function answerRepeatedDeletion(error, request, reply) {
    if (!(error instanceof ApiError)) throw error;
    const sent = { token: bearerToken(request.headers), key: idempotencyKeyOf(request) };
    if (!(await wasDeletedBy(context, sent))) throw error;
    return reply.code(200).send({});
  }

  app.post(
    "/me/delete",
    { ...forOperator({ body: accountDeletionSchema }), errorHandler: answerRepeatedDeletion },
    async (request) => {
      const { operator, tokenHash } = request;
      await deleteAccount(context, { ...attemptOf(request), email: operator.email, tokenHash });
      return {};
    },
  );
}
