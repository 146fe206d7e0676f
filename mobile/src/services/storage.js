import AsyncStorage from "@react-native-async-storage/async-storage";

const PREFIX = "recovery.";

/** The stored value, or null. Rejects when the disk can't be read, which is not the same as empty. */
export async function readStored(key) {
  const text = await AsyncStorage.getItem(PREFIX + key);
  try {
    return JSON.parse(text);
  } catch {
    await AsyncStorage.setItem(`${PREFIX}${key}.unreadable`, text);
    return null;
  }
}

export function writeStored(key, value) {
  return AsyncStorage.setItem(PREFIX + key, JSON.stringify(value));
}

export function removeStored(key) {
  return AsyncStorage.removeItem(PREFIX + key);
}
