const nativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

/** Lends the tests the launchers of the real backend, which has to load outside jest's sandbox. */
module.exports = class PhoneEnvironment extends nativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startServiceInProcess = async (options) =>
      (await import("../../e2e/support/service-in-process.mjs")).startServiceInProcess(options);
    this.global.startServiceProcess = async (options) =>
      (await import("../../e2e/support/service-process.mjs")).startServiceProcess(options);
  }
};
