// SVG pieces for the sample scenes. `t` runs from 0 to 1 over one loop, and every movement ends where it began.
export const WIDTH = 640;
export const HEIGHT = 360;

export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join("");
export const swing = (t, phase = 0) => Math.sin(2 * Math.PI * (t + phase));
/** A fixed, scattered number from 0 to 1 for each seed. */
export const scatter = (seed) => Math.abs(Math.sin(seed * 127.1 + 3.7) * 43758.5453) % 1;
/** An x that crosses the picture once a loop, starting and ending out of sight. */
export const crossing = (t, margin) => (((t % 1) + 1) % 1) * (WIDTH + 2 * margin) - margin;

export const shape = (d, fill, opacity = 1) => `<path d="${d}" fill="${fill}" opacity="${opacity}"/>`;
export const line = (d, color, width) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
export const box = (x, y, width, height, fill, radius = 0, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;
export const disc = (x, y, radius, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
export const placed = (x, y, scale, content, angle = 0) =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${angle})">${content}</g>`;

export function band(top, bottom, ...colors) {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  const gradient = `<linearGradient id="band${top}" x2="0" y2="1">${stops.join("")}</linearGradient>`;
  return gradient + box(0, top, WIDTH, bottom - top, `url(#band${top})`);
}

export const glow = (x, y, radius, color) =>
  repeat(4, (ring) => disc(x, y, radius * (1 + ring * 0.45), color, ring ? 0.14 : 1));

export const cloud = (x, y, scale, color = "#fff") =>
  placed(x, y, scale, box(-48, 0, 96, 20, color, 10) + disc(-14, 0, 18, color) + disc(14, 2, 13, color));

export function wave(y, height, length, phase, fill, opacity) {
  const crest = repeat(WIDTH / 8 + 1, (step) => `L${step * 8} ${y + height * swing((step * 8) / length, phase)}`);
  return shape(`M0 ${HEIGHT}${crest}V${HEIGHT}Z`, fill, opacity);
}

export const ripples = (t, top, bottom, color) =>
  repeat(22, (n) => {
    const x = scatter(n) * WIDTH + 10 * swing(t, scatter(n + 40));
    return box(x, top + ((bottom - top) * n) / 22, 18 + n * 1.6, 2, color, 1, 0.4);
  });

export const birds = (t, y, color) =>
  repeat(3, (n) => {
    const lift = 4 * swing(t * 10, n / 3);
    const wings = line(`M-9 ${lift}Q-4 -4 0 0Q4 -4 9 ${lift}`, color, 1.8);
    return placed(crossing(t, 70) - n * 24, y + n * 11 + 5 * swing(t * 2), 1, wings);
  });

export const sailboat = (hull, sail) =>
  shape("M-24 0H26L17 9H-17Z", hull) + shape("M0 -3V-52L24 -3Z", sail) + shape("M-4 -3V-42L-21 -3Z", sail, 0.85);

export function palm(t, trunk, leaves) {
  const frond = shape("M0 0Q38 -30 78 10Q38 -8 0 0Z", leaves);
  const crown = repeat(8, (n) => placed(26, -170, 1, frond, n * 36 - 215 + 5 * swing(t * 2, n / 9)));
  return shape("M-8 0Q-4 -100 23 -170H29Q8 -100 8 0Z", trunk) + crown;
}

export function towers(seed, ground, tallest, fill, windowAt = () => null) {
  return repeat(17, (n) => {
    const height = tallest * (0.35 + 0.65 * scatter(seed + n));
    const [x, top] = [n * 39 - 10 - (seed % 17), ground - height];
    const windows = repeat(Math.floor(height / 13 - 0.5) * 3, (pane) => {
      const color = windowAt(scatter(seed + n * 50 + pane));
      return color ? box(x + 6 + (pane % 3) * 9, top + 7 + Math.floor(pane / 3) * 13, 5, 6, color) : "";
    });
    return box(x, top, 35, height, fill) + windows;
  });
}
