const vm = require("node:vm");

const nativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

/** Lends the tests the launchers of the real backend, which has to load outside jest's sandbox. */
module.exports = class PhoneEnvironment extends nativeEnvironment {
  /** Jest's global object is a proxy, which makes each mention of `Object` or `Math` slow. This one is plain. */
  constructor(...options) {
    const { createContext } = vm;
    vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
    super(...options);
    vm.createContext = createContext;
  }

  async setup() {
    await super.setup();
    this.global.startServiceInProcess = async (options) =>
      (await import("../../e2e/support/service-in-process.mjs")).startServiceInProcess(options);
    this.global.startServiceProcess = async (options) =>
      (await import("../../e2e/support/service-process.mjs")).startServiceProcess(options);
  }
};
