import { pingDatabase } from "../../db/connection.mjs";
import { unavailable } from "../../errors.mjs";

export async function checkHealth(context) {
  await pingDatabase(context.db).catch((error) => {
    throw unavailable(error);
  });
  return { status: "ok" };
}
