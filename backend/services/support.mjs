import { LIVE } from "@recovery/common/rules/live-events";
import { supportPhoneAt } from "@recovery/common/rules/rota";

import { findSupportSettings, saveSupportSettings } from "../db/support-settings.mjs";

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

export async function changeSupport(context, { phone, backupPhone = null, rota }) {
  await saveSupportSettings(context.db, { phone, backupPhone, rota });
  context.live.toEveryone(LIVE.supportChanged, {});
  return readSupport(context);
}
