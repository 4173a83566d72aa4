// As in the real hook, each caller holds a lock of its own, and the screen sleeps once none is left.
import { useEffect } from "react";

let locks = 0;

export const isKeptAwake = () => locks > 0;

export function useKeepAwake() {
  useEffect(() => {
    locks++;
    return () => void locks--;
  }, []);
}
