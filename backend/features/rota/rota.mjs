import { LIVE } from "@recovery/common/rules/live-events";
import { whyNotRealNumber } from "@recovery/common/rules/phone-numbers";
import { supportPhoneAt } from "@recovery/common/rules/rota";

import { invalid } from "../../errors.mjs";
import { findSupportSettings, saveSupportSettings } from "./rota-queries.mjs";

/** The numbers that dispatch saved, or until then those of the settings, and who takes calls now. */
export async function readSupport({ db, config, now }) {
  const support = (await findSupportSettings(db)) ?? {
    phone: config.supportPhone,
    backupPhone: config.supportBackupPhone ?? null,
    rota: [],
  };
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

export async function changeSupport(context, { phone, backupPhone = null, rota }) {
  if (context.config.production) refuseDramaNumbers({ phone, backupPhone, rota });
  await saveSupportSettings(context.db, { phone, backupPhone, rota });
  context.live.toEveryone(LIVE.supportChanged, {});
  return readSupport(context);
}
