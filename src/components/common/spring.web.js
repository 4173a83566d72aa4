// Reanimated would be a quarter of the web's first bundle, and a browser has no second thread for it to run on.
import { useState } from "react";
import { Animated } from "react-native";
import { MOTION } from "../../theme/tokens";

export const SpringView = Animated.View;

function createSpring(transform, initial) {
  const animated = new Animated.Value(initial);
  let current = initial;
  animated.addListener(({ value }) => (current = value));
  const degrees = { inputRange: [0, 1], outputRange: ["0deg", "1deg"] };
  const style = { transform: [{ [transform]: transform === "rotate" ? animated.interpolate(degrees) : animated }] };

  function springTo(toValue, options) {
    if (window.matchMedia("(prefers-reduced-motion: reduce)").matches) animated.setValue(toValue);
    else Animated.spring(animated, { ...MOTION.spring, ...options, toValue, useNativeDriver: false }).start();
  }
  return [style, { get: () => current, set: (value) => animated.setValue(value), springTo }];
}

export const useSpring = (transform, initial) => useState(() => createSpring(transform, initial))[0];
