import { gapBetween } from "../../geo/plane.js";

export const between = (a, b) => ({ x: b.x - a.x, y: b.y - a.y });

export const dot = (a, b) => a.x * b.x + a.y * b.y;

export const cross = (a, b) => a.x * b.y - a.y * b.x;

export const directionOf = (a, b) => ({ x: (b.x - a.x) / gapBetween(a, b), y: (b.y - a.y) / gapBetween(a, b) });

export const along = (start, { x, y }, length) => ({ x: start.x + x * length, y: start.y + y * length });
