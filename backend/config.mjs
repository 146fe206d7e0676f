import path from "node:path";

import { readUkMobile, whyNotRealNumber } from "@recovery/common/rules/phone-numbers";
import { email, newPassword } from "@recovery/common/schemas/accounts";
import { phoneNumber, typedField } from "@recovery/common/schemas/fields";
import * as z from "zod";

import { UsageError } from "./errors.mjs";

const UNNAMED_FIRM = "Vehicle Recovery";
const FIRM_NAME_LENGTH = 60;
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

function wholeNumberUpTo(max) {
  const error = `Give a whole number from 0 to ${max}.`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
}

const text = z.string();
const firmName = text
  .transform((typed) => typed.trim().replace(/\s+/g, " ") || UNNAMED_FIRM)
  .pipe(
    text
      .max(FIRM_NAME_LENGTH, `Use at most ${FIRM_NAME_LENGTH} characters: it starts every text.`)
      .nullable(),
  );
const webAddress = z.url({ protocol: /^https?$/, error: "Give an address starting http:// or https://." });
const baseAddress = webAddress
  .refine((url) => !/[?#]/.test(url), "Give an address with no ? or #.")
  .transform((url) => url.replace(/\/+$/, ""));
const tileAddress = text.regex(
  /^https?:\/\/(\{s\}\.)?[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/,
  "Give a tile address with {z}, {x} and {y}, such as https://tiles.example.com/{z}/{x}/{y}.png.",
);

/** Every setting, with its check and the line that `--help` shows. */
export const SETTINGS = {
  HOST: [text.default("127.0.0.1"), "Address to listen on (127.0.0.1)"],
  PORT: [wholeNumberUpTo(65535).default(3001), "Port to listen on (3001)"],
  DATA_DIR: [text.default("./data"), "SQLite file, photos, imported postcodes and street map (./data)"],
  DATABASE_URL: [
    text.regex(/^postgres(ql)?:\/\//, "Give an address starting postgres://."),
    "PostgreSQL instead of SQLite",
  ],
  PUBLIC_URL: [baseAddress, "Base of tracking links (the listening address). Needed with a gateway"],
  TRUST_PROXY: [wholeNumberUpTo(10).default(0), "Number of proxies in front (0)"],
  FIRM_NAME: [firmName.default(UNNAMED_FIRM), `Names your firm in texts and on pages (${UNNAMED_FIRM})`],
  SUPPORT_PHONE: [phoneNumber, "24-hour support number, until dispatch saves another. Needed to serve"],
  SUPPORT_BACKUP_PHONE: [phoneNumber, "Second support number"],
  STAFF_EMAIL: [email, "Creates the first staff account when there is none"],
  STAFF_PASSWORD: [newPassword, "That account's password"],
  SMS_GATEWAY_URL: [webAddress, "Texts are posted here as JSON {id, to, text}"],
  SMS_GATEWAY_TOKEN: [text, "Bearer token for the gateway"],
  ON_CALL_MOBILE: [typedField(readUkMobile), "Texted about an unclaimed call back or an untaken job"],
  GOOGLE_MAPS_BROWSER_KEY: [text, "Puts Google's street map on the web pages"],
  MAP_TILE_URL: [tileAddress, "Your own map tiles, with {z}, {x} and {y}"],
  MAP_TILE_CREDIT: [text, "The credit shown on those tiles"],
  S3_ENDPOINT: [baseAddress, "Keeps photos in this S3-compatible store instead of DATA_DIR"],
  S3_BUCKET: [text.regex(/^[\w.-]+$/, "Give the bucket's name alone."), "An existing private bucket"],
  S3_ACCESS_KEY_ID: [text, "The store's access key"],
  S3_SECRET_ACCESS_KEY: [text, "The store's secret key"],
  S3_REGION: [text, "The store's region (the one in S3_ENDPOINT's name, or us-east-1)"],
  LOG_LEVEL: [
    z.enum(LOG_LEVELS, { error: `Choose one of ${LOG_LEVELS.join(", ")}.` }).default("warn"),
    "debug (a line for each request), info, warn, error or silent (warn)",
  ],
  NODE_ENV: [text, "With production, an Ofcom drama number is refused"],
};

const SET_TOGETHER = [
  ["STAFF_EMAIL", "STAFF_PASSWORD"],
  ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
];
const PHONE_SETTINGS = ["SUPPORT_PHONE", "SUPPORT_BACKUP_PHONE", "ON_CALL_MOBILE"];

function readSettings(env, { serving }) {
  const values = {};
  const faults = [];
  for (const [name, [schema]] of Object.entries(SETTINGS)) {
    const { data, error } = schema.optional().safeParse(env[name] || undefined);
    if (error) faults.push(`${name}: ${error.issues[0].message}`);
    values[name] = data ?? null;
  }
  for (const group of SET_TOGETHER) {
    const given = group.find((name) => env[name]);
    const missing = given ? group.filter((name) => !env[name]) : [];
    faults.push(...missing.map((name) => `${name}: Set this too, since ${given} is set.`));
  }
  if (serving && !env.SUPPORT_PHONE) {
    faults.push("SUPPORT_PHONE: Set this to the number that operators and customers call at any hour.");
  }
  if (serving && env.SMS_GATEWAY_URL && !env.PUBLIC_URL) {
    faults.push("PUBLIC_URL: Set this to the address that customers can open, since they are texted links.");
  }
  if (values.NODE_ENV === "production") {
    for (const name of PHONE_SETTINGS) {
      const fault = whyNotRealNumber(values[name]);
      if (fault) faults.push(`${name}: ${fault}`);
    }
  }
  if (faults.length) throw new UsageError(`Check these settings (see --help):\n  ${faults.join("\n  ")}`);
  return values;
}

/** Throws a UsageError that names each bad setting. Commands that don't serve need no support number. */
export function readConfig(env, { serving = true } = {}) {
  const settings = readSettings(env, { serving });
  return {
    host: settings.HOST,
    port: settings.PORT,
    dataDir: path.resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY,
    firmName: settings.FIRM_NAME,
    supportPhone: settings.SUPPORT_PHONE,
    supportBackupPhone: settings.SUPPORT_BACKUP_PHONE,
    staffEmail: settings.STAFF_EMAIL,
    staffPassword: settings.STAFF_PASSWORD,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
    smsGatewayToken: settings.SMS_GATEWAY_TOKEN,
    onCallMobile: settings.ON_CALL_MOBILE,
    googleMapsBrowserKey: settings.GOOGLE_MAPS_BROWSER_KEY,
    mapTileUrl: settings.MAP_TILE_URL,
    mapTileCredit: settings.MAP_TILE_CREDIT,
    s3: settings.S3_ENDPOINT && {
      endpoint: settings.S3_ENDPOINT,
      bucket: settings.S3_BUCKET,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    logLevel: settings.LOG_LEVEL,
    production: settings.NODE_ENV === "production",
  };
}
