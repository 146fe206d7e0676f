import * as z from "zod";

import {
  DOCUMENT_KINDS,
  DOCUMENT_LABELS,
  OPERATOR_STATUS_LABELS,
  PASSWORD_MIN_LENGTH,
  TRUCK_TYPE_LABELS,
} from "../rules/accounts.js";
import { readUkMobile } from "../rules/phone-numbers.js";
import { readUkPlate } from "../rules/plates.js";
import { readPostcode } from "../rules/postcodes.js";
import { tidyTyped } from "../rules/typed-text.js";
import { choice, line, mediaUrl, optional, paragraph, typedField, yesOrNo } from "./fields.js";

const PASSWORD_MAX_LENGTH = 200;

export const email = typedField((typed) => {
  const value = tidyTyped(typed).toLowerCase();
  if (!value) return { error: "Enter your email address." };
  const isAddress = value.length <= 254 && z.regexes.html5Email.test(value) && /@.+\./.test(value);
  return isAddress ? { value } : { error: "Enter an email address, such as name@example.com." };
});

function passwordOf(minLength, error) {
  return z
    .string({ error })
    .min(minLength, error)
    .max(PASSWORD_MAX_LENGTH, `Use at most ${PASSWORD_MAX_LENGTH} characters.`);
}

export const newPassword = passwordOf(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters.`);
const knownPassword = passwordOf(1, "Enter your password.");

/** A random secret that a phone or browser keeps, by which it is known once it has signed in. */
const deviceKey = z
  .string({ error: "Give a device key." })
  .regex(/^[\w-]{16,200}$/, "Use 16 to 200 letters, digits or hyphens.")
  .optional();

const profile = z.object({
  name: line(80, "Enter your full name."),
  mobile: typedField(readUkMobile),
  homePostcode: typedField(readPostcode),
  truckType: choice(TRUCK_TYPE_LABELS, "Choose your truck type."),
  truckPlate: typedField(readUkPlate),
});

export const signUpSchema = profile.extend({ email, password: newPassword, deviceKey });
export const signInSchema = z.object({ email, password: knownPassword, deviceKey });
export const lateSignOutSchema = z.object({ signOutKey: line(100, "Give the sign-out key.") });
export const newStaffSchema = z.object({ email, password: newPassword });
export const credentialsChangeSchema = z.object({
  email: email.optional(),
  newPassword: z.preprocess((typed) => (typed === "" ? undefined : typed), newPassword.optional()).optional(),
  password: knownPassword,
});
export const profileChangeSchema = profile
  .extend({ online: yesOrNo, pushToken: optional(line(200)) })
  .partial();
export const accountDeletionSchema = z.object({ password: knownPassword });

export const documentsSchema = z.object(
  Object.fromEntries(DOCUMENT_KINDS.map((kind) => [kind, mediaUrl.optional()])),
);

export const passwordResetSchema = z.object({
  email,
  code: line(20, "Enter the code that dispatch gave you.").transform((code) =>
    code.replace(/[ -]/g, "").toUpperCase(),
  ),
  password: newPassword,
  deviceKey,
});

export const operatorVersionSchema = z.object({ version: optional(line(200)) });

export const operatorStatusSchema = operatorVersionSchema
  .extend({
    status: choice(OPERATOR_STATUS_LABELS, "Choose a status."),
    reason: optional(paragraph(500)),
    retake: z
      .array(choice(DOCUMENT_LABELS, "Choose a document."), { error: "Give a list of documents." })
      .optional(),
  })
  .refine(({ status, reason }) => reason || !["rejected", "suspended"].includes(status), {
    path: ["reason"],
    message: "Give the reason. The operator will see it.",
  });
