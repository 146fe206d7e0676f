// As on Android, where the tags outlive the window, and only the first tag sets the window's flag.

/** The tags that the library holds. */
export const wakeLocks = new Set();
export const appWindow = { exists: true, staysOn: false };

function requireWindow() {
  if (!appWindow.exists) throw new Error("The current activity is no longer available");
}

export async function activateKeepAwakeAsync(tag) {
  requireWindow();
  if (!wakeLocks.size) appWindow.staysOn = true;
  wakeLocks.add(tag);
}

export async function deactivateKeepAwake(tag) {
  requireWindow();
  if (wakeLocks.delete(tag) && !wakeLocks.size) appWindow.staysOn = false;
}

export function resetFake() {
  wakeLocks.clear();
  Object.assign(appWindow, { exists: true, staysOn: false });
}
