const listeners = new Set();

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function reportConnection(isConnected) {
  listeners.forEach((listener) => listener({ isConnected, isInternetReachable: isConnected }));
}
