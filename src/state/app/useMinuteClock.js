import { useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;
const listeners = new Set();
let timer;

function waitForNextMinute() {
  timer = setTimeout(
    () => {
      waitForNextMinute();
      listeners.forEach((listener) => listener());
    },
    MINUTE_MS - (Date.now() % MINUTE_MS),
  );
}

function subscribe(listener) {
  if (listeners.add(listener).size === 1) waitForNextMinute();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The start of the present minute, in ms. All callers share one timer. */
export const useMinuteClock = () => useSyncExternalStore(subscribe, thisMinute);
