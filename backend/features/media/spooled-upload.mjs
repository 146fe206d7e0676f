import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Keeps an upload on disk while it arrives and waits for `use(file)`, so that slow or many cost no memory. */
export async function withSpooledUpload(chunks, use) {
  const file = path.join(tmpdir(), `recovery-upload-${randomUUID()}`);
  try {
    await writeFile(file, chunks, { flag: "wx", mode: 0o600 });
    return await use(file);
  } finally {
    await rm(file, { force: true });
  }
}
