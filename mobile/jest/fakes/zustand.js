// The real library, remembering each store so that a killed app can lose its memory.
const zustand = jest.requireActual("zustand");
const stores = [];

function remembering(make) {
  return (initialise) => {
    const store = make(initialise);
    stores.push(store);
    return store;
  };
}

export const create = remembering(zustand.create);
export const createStore = remembering(zustand.createStore);
export const { useStore } = zustand;

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
