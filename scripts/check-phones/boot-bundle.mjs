import { readFileSync } from "node:fs";
import vm from "node:vm";

import { nativeGlobals, SAFE_AREA, stub } from "./native-modules.mjs";

const GIVE_UP_MILLIS = 30_000;

/** Fabric's native side, as far as keeping the tree of views. `onCommit` gets each whole tree. */
function viewManager(onCommit) {
  const clone = (node, props, children = [...node.children]) => ({
    props: { ...node.props, ...props },
    children,
  });
  let sendEvent;
  return stub({
    registerEventHandler: (handler) => (sendEvent = handler),
    createNode(tag, name, rootTag, props, handle) {
      // Nothing is drawn inside this view until it has measured the screen.
      if (name === "RNCSafeAreaProvider") setImmediate(() => sendEvent(handle, "topInsetsChange", SAFE_AREA));
      return { props: { ...props }, children: [] };
    },
    cloneNodeWithNewProps: clone,
    cloneNodeWithNewChildren: (node) => clone(node, null, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (rootTag, children) => onCommit(children),
    unstable_getCurrentEventPriority: () => null,
  });
}

const textsOf = (nodes) => nodes.flatMap(({ props, children }) => props.text ?? textsOf(children));

/** Runs a release bundle in a context that has none of Node's globals, until it draws each of `untilShown`. */
export async function bootBundle(file, { platform, appConfig, untilShown }) {
  const timers = [];
  let [shown, isRunning] = [[], true];
  const tracked = (set) => (callback, delay) => timers.push(isRunning && set(callback, delay));
  const clear = (id) => clearTimeout(timers[id - 1]);

  const booted = new Promise((resolve, reject) => {
    const context = vm.createContext({
      ...nativeGlobals({ platform, appConfig, onError: reject }),
      nativeFabricUIManager: viewManager((tree) => {
        shown = textsOf(tree);
        if (untilShown.every((text) => shown.includes(text))) resolve();
      }),
      setTimeout: tracked(setTimeout),
      setInterval: tracked(setInterval),
      requestAnimationFrame: tracked(setTimeout),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
    });
    const giveUp = () => reject(new Error(`The ${platform} bundle shows only ${JSON.stringify(shown)}`));
    timers.push(setTimeout(giveUp, GIVE_UP_MILLIS));
    vm.runInContext(readFileSync(file, "utf8"), context, {
      filename: `${platform}.js`,
      displayErrors: false,
    });
    context.RN$AppRegistry.runApplication("main", { rootTag: 1, initialProps: {}, fabric: true });
  });
  await booted.finally(() => {
    isRunning = false;
    timers.forEach(clearTimeout);
  });
}
