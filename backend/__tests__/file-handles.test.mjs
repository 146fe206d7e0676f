import assert from "node:assert/strict";
import { execFileSync, fork } from "node:child_process";
import { once } from "node:events";
import { it } from "node:test";

const skip = process.platform !== "linux" && "prlimit needs Linux";

for (const work of ["password", "photo"]) {
  it(
    `refuses a first ${work} while file handles have run out, and takes the next`,
    { skip },
    async (test) => {
      const child = fork(new URL("support/work-on-request.mjs", import.meta.url));
      test.after(() => child.kill());
      const allowHandles = (count) => execFileSync("prlimit", [`--pid=${child.pid}`, `--nofile=${count}:`]);
      async function outcomeOf(name) {
        child.send(name);
        return (await Promise.race([once(child, "message"), once(child, "exit")]))[0];
      }

      await outcomeOf("nothing");
      allowHandles(0);
      assert.match(await outcomeOf(work), /EMFILE/);
      allowHandles(1024);
      assert.equal(await outcomeOf(work), "done");
    },
  );
}
