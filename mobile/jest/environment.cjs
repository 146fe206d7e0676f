const nativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

/** Lends the tests the launcher of the real backend, which has to load outside jest's sandbox. */
module.exports = class PhoneEnvironment extends nativeEnvironment {
  async setup() {
    await super.setup();
    const { startServiceProcess } = await import("../../e2e/support/service-process.mjs");
    this.global.startServiceProcess = startServiceProcess;
  }
};
