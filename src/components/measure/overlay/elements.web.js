/** @jsxImportSource react */
// The browser's own elements. The overlays take no touches and report no layout, and the layers that imitate those cost
// more than all else in a change of them.
const element = (Tag) =>
  function Element({ testID, ...props }) {
    return <Tag data-testid={testID} {...props} />;
  };

export const [Circle, G, Path, Rect, Svg, Text] = ["circle", "g", "path", "rect", "svg", "text"].map(element);

// Rounded, so that a hair's difference changes no style.
function stepText(step) {
  const [[name, value]] = Object.entries(step);
  return `${name}(${name.startsWith("translate") ? `${value.toFixed(2)}px` : value})`;
}

export const Box = ({ testID, style, children }) => (
  <div data-testid={testID} style={{ ...style, transform: style.transform?.map(stepText).join(" ") }}>
    {children}
  </div>
);

export const Caption = ({ style, children }) =>
  Box({ style: { ...style, lineHeight: `${style.lineHeight}px`, whiteSpace: "pre" }, children });
