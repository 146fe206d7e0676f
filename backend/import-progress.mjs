import { UsageError } from "./errors.mjs";

const BAR = { format: "Importing {bar} {percentage}%, {duration_formatted}", stream: process.stderr };

/** Runs a command's `work({ onProgress, signal })` under a progress bar. It must change nothing if it fails. */
export async function runImport(work) {
  const { SingleBar } = await import("cli-progress");
  // Ctrl-C unwinds the import, so that its draft is removed.
  const interruption = new AbortController();
  process.once("SIGINT", () => interruption.abort());
  const bar = new SingleBar(BAR);
  bar.start(1, 0);
  try {
    return await work({ onProgress: (share) => bar.update(share), signal: interruption.signal });
  } catch (error) {
    throw new UsageError(`${error.message.replace(/\.?$/, ".")}\nNothing was changed.`, { cause: error });
  } finally {
    bar.stop();
  }
}
