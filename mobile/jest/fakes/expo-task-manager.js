// Tasks are defined as the bundle loads, so they outlive each test.
export const definedTasks = new Map();

export function defineTask(name, run) {
  definedTasks.set(name, run);
}
