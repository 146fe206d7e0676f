import { directTasks, locationPermission } from "./expo-location";

export const LocationProfile = { AUTOMOTIVE_NAVIGATION: "automotiveNavigation" };

/** Android's handle. The registration is the system's, so any handle with the task's name controls it. */
export class LocationUpdatesHandle {
  constructor(taskName) {
    this.taskName = taskName;
  }

  withProfile(profile) {
    this.profile = profile;
    return this;
  }

  async start() {
    if (locationPermission.background !== "granted") throw new Error("Background location is not granted");
    directTasks.set(this.taskName, this.profile);
  }

  async stop() {
    directTasks.delete(this.taskName);
  }
}
