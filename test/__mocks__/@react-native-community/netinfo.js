const listeners = new Set();
let isConnected = true;

export function setConnected(value) {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
