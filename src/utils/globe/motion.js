// A motion is { durationMs, viewAt(elapsedMs) }. It depends on time alone, so a slow device ends where a fast one does.
import { angleBetween, vectorOf } from "../geo/sphere.js";
import { wrapLng } from "../geo/viewport.js";
import { clamp, mix } from "../math.js";
import { rollView } from "./projection.js";

// Speeds are in points a millisecond.
const GLIDE = { decayMs: 420, minSpeed: 0.012, startSpeed: 0.08, maxSpeed: 3 };
const FLIGHT = { minMs: 380, maxMs: 1500, msPerDoubling: 110, msPerScreen: 260 };

/** The slowing roll after a flick, or null where the finger was all but still. */
export function glide(view, velocity) {
  const flick = Math.hypot(velocity.x, velocity.y);
  if (flick < GLIDE.startSpeed) return null;
  const speed = Math.min(flick, GLIDE.maxSpeed);
  const durationMs = GLIDE.decayMs * Math.log(speed / GLIDE.minSpeed);
  return {
    durationMs,
    viewAt(elapsedMs) {
      const travel = (speed / flick) * GLIDE.decayMs * (1 - Math.exp(-Math.min(elapsedMs, durationMs) / GLIDE.decayMs));
      return rollView(view, { x: velocity.x * travel, y: velocity.y * travel });
    },
  };
}

/** A flight the short way round. On a long one it rises, at most until the globe's radius is `homeRadius`. */
export function flight(from, to, homeRadius) {
  const angle = angleBetween(vectorOf(from), vectorOf(to));
  const doublings = Math.log2(to.radius / from.radius);
  const endRadius = Math.min(from.radius, to.radius);
  const topRadius = Math.min(endRadius, Math.max(homeRadius, (2 * homeRadius) / angle));
  const effortMs =
    FLIGHT.msPerDoubling * (Math.abs(doublings) + 2 * Math.log2(endRadius / topRadius)) +
    (FLIGHT.msPerScreen * angle * topRadius) / homeRadius;
  const durationMs = Math.min(FLIGHT.minMs + effortMs, FLIGHT.maxMs);
  return {
    durationMs,
    viewAt(elapsedMs) {
      const time = clamp(elapsedMs / durationMs, 0, 1);
      const eased = time * time * (3 - 2 * time);
      const radius = from.radius * 2 ** (doublings * eased);
      // Moving in step with the size of the ground in view keeps the goal from swinging off the screen.
      const share = Math.abs(doublings) < 1e-3 ? eased : (from.radius / radius - 1) / (from.radius / to.radius - 1);
      const rise = (1 / topRadius - 1 / endRadius) * 4 * share * (1 - share);
      return {
        lat: mix(from.lat, to.lat, share),
        lng: wrapLng(from.lng + wrapLng(to.lng - from.lng) * share),
        radius: 1 / (1 / radius + rise),
      };
    },
  };
}

/** Moves `value` towards `goal`, most of the way in a quarter of a second, and lands on it once within `tolerance`. */
export function approach(value, goal, elapsedMs, tolerance) {
  const next = mix(goal, value, Math.exp(-elapsedMs / 80));
  return Math.abs(next - goal) < tolerance ? goal : next;
}
