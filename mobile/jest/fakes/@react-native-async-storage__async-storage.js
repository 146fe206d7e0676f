import { power } from "../power";

export const stored = new Map();
export const disk = { isFull: false };

export default {
  getItem: async (key) => stored.get(key) ?? null,
  async setItem(key, text) {
    if (disk.isFull || !power.isOn) throw new Error("database or disk is full");
    stored.set(key, text);
  },
  async removeItem(key) {
    if (power.isOn) stored.delete(key);
  },
};

export function resetFake() {
  stored.clear();
  disk.isFull = false;
}
