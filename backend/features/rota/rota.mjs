import { LIVE } from "@recovery/common/rules/live-events";
import { whyNotRealNumber } from "@recovery/common/rules/phone-numbers";
import { supportPhoneAt } from "@recovery/common/rules/rota";
import { MAX_ROTA_ROWS } from "@recovery/common/schemas/support";

import { digest } from "../../auth/secrets.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { conflict, invalid } from "../../errors.mjs";
import { mergeSupport } from "./rota-merge.mjs";
import { findSupportSettings, lockSupportSettings, saveSupportSettings } from "./rota-queries.mjs";

function defaultsOf(config) {
  return { phone: config.supportPhone, backupPhone: config.supportBackupPhone ?? null, rota: [] };
}

/** The numbers that dispatch saved, or until then those of the settings, and who takes calls now. */
export async function readSupport({ db, config, now }) {
  const support = (await findSupportSettings(db)) ?? defaultsOf(config);
  return { ...support, currentPhone: supportPhoneAt(support, now()) };
}

export async function currentSupportPhone(context) {
  return (await readSupport(context)).currentPhone;
}

function refuseDramaNumbers({ phone, backupPhone, rota }) {
  const rotaNumbers = rota.map((row, index) => [`rota.${index}.phone`, row.phone]);
  const faults = [...Object.entries({ phone, backupPhone }), ...rotaNumbers]
    .map(([field, number]) => [field, whyNotRealNumber(number)])
    .filter(([, fault]) => fault);
  if (faults.length > 0) throw invalid(Object.fromEntries(faults));
}

/** A colleague's other changes are kept, also when the refusal's `version` is sent to go ahead. */
function mergeOrRefuse({ seen, mine, saved }) {
  const { settings, clashes } = mergeSupport({ seen, mine, saved });
  const shown = digest(JSON.stringify(saved));
  if (clashes.length > 0 && seen.shown !== shown) {
    throw conflict("changed", clashes.join(" "), { changes: clashes, version: { ...seen, shown } });
  }
  if (settings.rota.length > MAX_ROTA_ROWS) {
    throw invalid({ rota: `With a colleague's new shifts, that makes over ${MAX_ROTA_ROWS} rows.` });
  }
  return settings;
}

export async function changeSupport(
  context,
  { phone, backupPhone = null, rota, version: seen },
  { staff, key },
) {
  const mine = { phone, backupPhone, rota };
  if (context.config.production) refuseDramaNumbers(mine);
  await runOnce(context, { ownerId: staff.id, key, action: "save rota" }, async ({ trx, afterCommit }) => {
    const saved = await lockSupportSettings(trx, defaultsOf(context.config));
    await saveSupportSettings(trx, seen ? mergeOrRefuse({ seen, mine, saved }) : mine);
    afterCommit(() => context.live.toEveryone(LIVE.supportChanged, {}));
  });
  return readSupport(context);
}
