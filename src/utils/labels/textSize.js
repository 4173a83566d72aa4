const MAP_TEXT = { fontSize: 11, leading: 14, padding: 3 };

// Widths of Inter SemiBold in ems, rounded up, since text on a screen cannot be measured before it is drawn.
const WIDTHS = [
  [/[\u0300-\u036f\u0941-\u0948\u094d]/, 0],
  [/[\s.,:;'ijlI!|]/, 0.3],
  [/[frt()/²-]/, 0.43],
  [/[mwMWжмфшщыюЖМФШЩЫЮ%@…]|[^\0-\u2e7f]/, 1.02],
  [/[a-z\d\u00df-\u00ff\u0430-\u045f]/, 0.64],
];
const emsOf = (letter) => WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? 0.76;

/** The size of a label with these lines of text, on a map or a picture. `scale` enlarges it. */
export function textSize(lines, scale = 1) {
  const ems = Math.max(...lines.map((line) => [...line].reduce((sum, letter) => sum + emsOf(letter), 0)));
  const { fontSize, leading, padding } = MAP_TEXT;
  return { width: (ems * fontSize + 2 * padding) * scale, height: lines.length * leading * scale };
}
