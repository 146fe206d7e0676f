import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { describe, it } from "node:test";

import { readConfig, SETTINGS } from "../config.mjs";

const LEAST = { SUPPORT_PHONE: "020 7946 0000" };

describe("Settings", () => {
  it("need only a support number, and take an empty value as unset", () => {
    const config = readConfig({ ...LEAST, PORT: "", DATABASE_URL: "" });
    assert.deepEqual(
      [config.host, config.port, config.supportPhone, config.databaseUrl, config.trustProxy, config.s3],
      ["127.0.0.1", 3001, "+442079460000", null, 0, null],
    );
  });

  it("need no support number for a command that doesn't serve", () => {
    assert.throws(() => readConfig({}), /SUPPORT_PHONE/);
    assert.equal(readConfig({}, { serving: false }).supportPhone, null);
  });

  it("drop the slash that ends an address", () => {
    assert.equal(
      readConfig({ ...LEAST, PUBLIC_URL: "https://example.com/" }).publicUrl,
      "https://example.com",
    );
  });

  for (const [name, settings] of [
    ["PORT", { PORT: "70000" }],
    ["PORT", { PORT: "80a" }],
    ["DATABASE_URL", { DATABASE_URL: "mysql://example.com/recovery" }],
    ["PUBLIC_URL", { PUBLIC_URL: "example.com" }],
    ["PUBLIC_URL", { SMS_GATEWAY_URL: "https://sms.example.com/send" }],
    ["FIRM_NAME", { FIRM_NAME: "Long ".repeat(13) }],
    ["TRUST_PROXY", { TRUST_PROXY: "true" }],
    ["SUPPORT_BACKUP_PHONE", { SUPPORT_BACKUP_PHONE: "12345" }],
    ["ON_CALL_MOBILE", { ON_CALL_MOBILE: "020 7946 0000" }],
    ["STAFF_PASSWORD", { STAFF_EMAIL: "desk@example.com" }],
    ["STAFF_PASSWORD", { STAFF_EMAIL: "desk@example.com", STAFF_PASSWORD: "2short" }],
    ["SMS_GATEWAY_URL", { SMS_GATEWAY_URL: "ftp://example.com" }],
    ["MAP_TILE_URL", { MAP_TILE_URL: "https://tiles.example.com/map.png" }],
    ["S3_ENDPOINT", { S3_BUCKET: "photos" }],
    ["SUPPORT_PHONE", { NODE_ENV: "production" }],
  ]) {
    it(`name ${name} as the fault in ${JSON.stringify(settings)}`, () => {
      assert.throws(() => readConfig({ ...LEAST, ...settings }), new RegExp(`^ +${name}: `, "m"));
    });
  }

  it("are all in .env.example", async () => {
    const example = await readFile(new URL("../../.env.example", import.meta.url), "utf8");
    assert.deepEqual(
      Object.keys(SETTINGS).filter((name) => !new RegExp(`^(# )?${name}=`, "m").test(example)),
      [],
    );
  });
});
