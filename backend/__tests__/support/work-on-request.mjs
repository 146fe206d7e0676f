// A child process that does the work its parent names, and answers "done" or why it failed.
// Loaded in advance, so that what fails for a password is the starting of its worker.
import "piscina";

import { reencodePhoto } from "../../features/media/photo-encoder.mjs";
import { withSpooledUpload } from "../../features/media/spooled-upload.mjs";
import { createPasswordHasher } from "../../auth/passwords.mjs";

const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==";

const passwords = createPasswordHasher(4);
const WORK = {
  nothing: async () => {},
  password: () => passwords.hash("correct horse"),
  photo: () => withSpooledUpload(Buffer.from(ONE_PIXEL_PNG, "base64"), reencodePhoto),
};

process.on("message", (name) =>
  WORK[name]().then(
    () => process.send("done"),
    (error) => process.send((error.cause ?? error).message),
  ),
);
