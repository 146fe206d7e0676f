import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { describe, it } from "node:test";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { startTestService } from "../../../__tests__/support/test-service.mjs";

const PAGES = ["/", "/office/jobs", "/driver/account", "/track/unknown"];
const isBuilt = (name) => existsSync(new URL(`../../../../dist/${name}/index.html`, import.meta.url));
const needsBuild = { skip: !(isBuilt("web") && isBuilt("driver")) && "the pages are not built" };

async function startFor(test, settings) {
  const service = await startTestService({ settings: { LOG_LEVEL: "silent", ...settings } });
  test.after(service.stop);
  return service.anyone;
}

describe("Pages", () => {
  it("allow no other host by default, and nothing that needs HTTPS", async (test) => {
    const anyone = await startFor(test);
    for (const page of PAGES) {
      const { headers } = await anyone.get(page);
      assert.match(headers["content-security-policy"], /script-src 'self';/, page);
      assert.doesNotMatch(headers["content-security-policy"], /http|upgrade|\*/, page);
      assert.deepEqual(
        ["referrer-policy", "x-robots-tag", "strict-transport-security"].map((name) => headers[name]),
        ["strict-origin", "noindex, nofollow", undefined],
      );
    }
  });

  it("allow the map hosts that are set, and are told about them", async (test) => {
    const mapTileUrl = "https://{s}.tiles.example.com/{z}/{x}/{y}.png";
    const anyone = await startFor(test, {
      MAP_TILE_URL: mapTileUrl,
      GOOGLE_MAPS_BROWSER_KEY: "sample-key",
      PUBLIC_URL: "https://example.com",
    });
    const { headers } = await anyone.get("/office/");
    assert.match(headers["content-security-policy"], /img-src [^;]*https:\/\/\*\.tiles\.example\.com;/);
    assert.match(headers["content-security-policy"], /script-src [^;]*googleapis/);
    assert.ok(headers["strict-transport-security"]);
    assert.deepEqual(await bodyOf(anyone.get("/client-config")), {
      firmName: "Vehicle Recovery",
      googleMapsBrowserKey: "sample-key",
      mapTileUrl,
      mapTileCredit: null,
      streetMap: null,
      demo: null,
    });
  });

  it("are checked at each visit, while their scripts are kept", needsBuild, async (test) => {
    const anyone = await startFor(test);
    for (const page of PAGES) {
      const { status, body, headers } = await anyone.get(page);
      assert.equal(status, 200, page);
      assert.match(headers["cache-control"], /no-(cache|store)/);
      const script = await anyone.get(/<script[^>]* src="([^"]+)"/.exec(body)[1]);
      assert.match(script.headers["content-type"], /javascript/);
      assert.match(script.headers["cache-control"], /immutable/);
    }
  });

  it(
    "give an uncached 404 for a missing file, and nothing from outside the build",
    needsBuild,
    async (test) => {
      const anyone = await startFor(test);
      for (const path of [
        "/assets/gone.js",
        "/driver/_expo/gone.js",
        "/driver/..%2f..%2fpackage.json",
        "/assets/..%2f..%2fweb.stamp",
      ]) {
        const { status, headers } = await anyone.get(path);
        assert.deepEqual([status, headers["cache-control"]], [404, "no-store"], path);
      }
    },
  );
});
