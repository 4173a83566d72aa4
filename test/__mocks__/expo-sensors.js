function createSensor() {
  const listeners = new Set();
  return {
    setUpdateInterval() {},
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    getListenerCount: () => listeners.size,
    emit: (reading) => listeners.forEach((listener) => listener(reading)),
  };
}

export const Accelerometer = createSensor();
export const Magnetometer = createSensor();
export const DeviceMotion = createSensor();
