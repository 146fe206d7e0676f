import { randomUUID } from "node:crypto";
import { open, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/**
 * Keeps an upload on disk while it arrives and waits its turn, so that slow or many uploads cost no memory.
 * Runs `use(readBytes)`. The file has no name while it is open, so not even a crash leaves it behind.
 */
export async function withSpooledUpload(chunks, use) {
  const name = path.join(tmpdir(), `recovery-upload-${randomUUID()}`);
  const file = await open(name, "wx+", 0o600);
  try {
    await rm(name);
    await file.writeFile(chunks);
    const { size } = await file.stat();
    return await use(async () => (await file.read(Buffer.alloc(size), 0, size, 0)).buffer);
  } finally {
    await file.close();
  }
}
