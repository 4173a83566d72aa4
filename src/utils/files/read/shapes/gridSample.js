import { readPositions } from "./positions.js";

const MAX_SAMPLES = 21;

function spreadOver(list) {
  const count = Math.min(list.length, MAX_SAMPLES);
  return Array.from({ length: count }, (_, index) => list[Math.floor((index * list.length) / count)]);
}

const middleOf = (positions) => positions.sort((a, b) => Math.abs(a.y) - Math.abs(b.y))[(positions.length - 1) >> 1];

function sampleOf({ parts: [part], hasPlainAxes }) {
  const raw = spreadOver(part?.rings?.[0] ?? part?.positions ?? [part?.position]);
  const positions = readPositions(raw, { minCount: 1, isRecorded: part?.isRecorded }) ?? [];
  if (positions.length === 0) return [];
  const { x, y } = middleOf(positions.map((position) => ({ x: position[0], y: position[1] })));
  const isSmall = positions.every((other) => Math.abs(other[0] - x) + Math.abs(other[1] - y) < 1);
  const isInRange = Math.abs(x) <= 360 && Math.abs(y) <= 180;
  return [{ x, y, isInRange, isDegreeSized: isInRange && isSmall, hasPlainAxes }];
}

/** A corner that is typical of `features`, to try coordinate systems on. Undefined where they have none. */
export function typicalSample(features) {
  const samples = spreadOver(features.filter(({ parts }) => parts.length > 0)).flatMap(sampleOf);
  return middleOf(samples);
}
