function scaleOn(width, fontScale) {
  jest.resetModules();
  const size = { width, height: 2 * width, scale: 2, fontScale };
  require("react-native").Dimensions.set({ window: size, screen: size });
  return require("./scale");
}

test.each([
  [390, 1, 1],
  [390, 1.2, 1.2],
  [390, 3, 1.6],
  [320, 3, 1.32],
  [820, 3, 1.6],
])("on a screen %i wide, a system font scale of %d enlarges text by %d", (width, fontScale, expected) => {
  const { growingText, textScale } = scaleOn(width, fontScale);
  const { maxFontSizeMultiplier, style } = growingText("base");
  expect(textScale()).toBeCloseTo(expected);
  expect(Math.min(fontScale, maxFontSizeMultiplier)).toBeCloseTo(expected);
  // The system does the enlarging, so a size in the style would do it twice.
  expect(style).toBeUndefined();
});
