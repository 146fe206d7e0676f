/** The tags that are holding the screen on. */
export const wakeLocks = new Set();

export async function activateKeepAwakeAsync(tag) {
  wakeLocks.add(tag);
}

export async function deactivateKeepAwake(tag) {
  wakeLocks.delete(tag);
}

export function resetFake() {
  wakeLocks.clear();
}
