// The systems to offer for a file that names none. An offer is `{ name, definition, isSwapped, isOld, point, town,
// isOnLand }`, without a `point` where the file does not fit that system.
import { createPacer } from "../../pacer.js";
import { foldText } from "../../text/foldText.js";
import { degreesOutside, overlapOf } from "./boxes.js";
import { systemsWhere } from "./catalogue.js";
import { findSystem, textOfSystem } from "./findSystem.js";
import { METHODS } from "./methods.js";
import { readingsOf } from "./placer.js";
import { isSlight } from "./shifts.js";
import { loadWhereabouts, roughKm } from "./whereabouts.js";

const MAX_OFFERS = 12;
const MAX_MATCHES = 400;
const [BESIDE_MAP_KM, NEAR_MAP_KM] = [30, 300];
const SAME_PLACE_KM = 0.005;

const isModern = ({ datum }) => datum.shifts.some(isSlight) || /(199|20\d)\d/.test(datum.name);
// The satellite frames before WGS84 have a UTM zone everywhere, and were used for ships and oil wells.
const isForLand = ({ name }) => !name.startsWith("WGS 72");
const isUnusualOrder = ({ system, isSwapped }, sample) =>
  isSwapped !== Boolean(sample.hasPlainAxes && system.isNorthFirst);
// Among systems that agree, this is the one that people know: national, and without "(N-E)" or a year in brackets.
const obscurity = ({ name, datum, code }) =>
  2 * name.includes("(") + (datum.code === "4326" && code !== 4326) + code / 1e6;

function byRanks(ranksOf) {
  return (a, b) => {
    const others = ranksOf(b);
    return (
      ranksOf(a)
        .map((rank, index) => rank - others[index])
        .find(Boolean) ?? 0
    );
  };
}

/** Each way in which the sample fits each system. */
async function fitsOf(systems, sample, signal) {
  const pacer = createPacer(undefined, signal);
  const fits = [];
  for (const system of systems) {
    const maySwap = system.isNorthFirst || sample.hasPlainAxes || METHODS[system.method]?.turn;
    const [given, swapped] = readingsOf(system, sample);
    const readings = system.method && maySwap && swapped.isInside ? [given, swapped] : [given];
    const inside = readings.filter(({ isInside }) => isInside);
    fits.push(...(inside.length > 0 ? inside : [given]).map((reading) => ({ ...reading, system })));
    if (pacer.isDue()) await pacer.pause();
  }
  return fits;
}

function toOffer({ system, isSwapped, point, isPossible }, fits, { isOnLand, townNear }) {
  const place = isPossible && { point, town: townNear(point), isOnLand: isOnLand(point) };
  // An old datum may still be the one in use, so it is called old only beside a modern one for the same place.
  const isOld =
    isPossible &&
    !isModern(system) &&
    fits.some((fit) => fit.point && isModern(fit.system) && roughKm(fit.point, point) < 1);
  return { name: system.name, definition: textOfSystem(system), isSwapped, isOld, ...place };
}

const nearness = ({ point }, center) => {
  const km = center && point ? roughKm(center, point) : Infinity;
  return Number(km > BESIDE_MAP_KM) + Number(km > NEAR_MAP_KM);
};

/**
 * The likeliest systems: the `remembered` choices that fit, and those that put `sample` on land near the map's `center`
 * or in `country`, a `{ code, box }`. Systems that agree on the place are offered once.
 */
export async function suggestGrids(sample, { center, country, remembered = [], signal }) {
  const whereabouts = await loadWhereabouts();
  const isAround = ({ box }) =>
    (center && degreesOutside(center, box) < 2) || (country && overlapOf(box, country.box) > 0);
  const around = systemsWhere((row) => isForLand(row) && isAround(row)).filter(({ method }) =>
    method ? !sample.isDegreeSized : sample.isInRange,
  );
  const isAtHome = ({ point }) =>
    country && degreesOutside(point, country.box) < 10 && whereabouts.townNear(point)?.country === country.code;
  const ranksOf = (fit) => [
    nearness(fit, center) > 0,
    !fit.isAtHome,
    !isModern(fit.system),
    nearness(fit, center),
    isUnusualOrder(fit, sample),
    obscurity(fit.system),
  ];
  const likely = (await fitsOf(around, sample, signal))
    .filter((fit) => fit.isInside && whereabouts.isOnLand(fit.point))
    .map((fit) => ({ ...fit, isAtHome: isAtHome(fit) }))
    .filter((fit) => fit.isAtHome || nearness(fit, center) < 2)
    .sort(byRanks(ranksOf));
  const earlier = remembered.flatMap(({ definition, isSwapped }) => {
    const { system } = findSystem(definition);
    const reading = system && readingsOf(system, sample)[Number(isSwapped)];
    return reading?.isPossible && whereabouts.isOnLand(reading.point)
      ? [{ ...reading, system, isRemembered: true }]
      : [];
  });

  const kept = [];
  for (const fit of [...earlier, ...likely]) {
    if (kept.length < MAX_OFFERS && kept.every(({ point }) => roughKm(point, fit.point) > SAME_PLACE_KM))
      kept.push(fit);
  }
  return kept.map((fit) => ({ ...toOffer(fit, kept, whereabouts), isRemembered: fit.isRemembered }));
}

const spelling = (text) => foldText(text).replaceAll("ue", "u");

/** The systems with an EPSG code, or with all the words of `query` in their name. Those that `sample` fits come first. */
export async function searchGrids(query, sample, { center, signal }) {
  const whereabouts = await loadWhereabouts();
  const { system: coded } = findSystem(query);
  const words = spelling(query).match(/\p{L}+|\d+/gu) ?? [];
  const hasWords = (name) => words.every((word) => name.includes(word));
  const named = words.length > 0 ? systemsWhere(({ name }) => hasWords(name.toLowerCase().replaceAll("ue", "u"))) : [];
  const gapOf = ({ box }) => (center ? degreesOutside(center, box) : 0);
  const others = named.filter(({ code }) => code !== coded?.code).sort((a, b) => gapOf(a) - gapOf(b));
  const fits = await fitsOf([coded ?? [], others.slice(0, MAX_MATCHES)].flat(), sample, signal);
  const ranksOf = (fit) => [
    fit.system !== coded,
    !fit.isInside,
    !fit.isPossible,
    nearness(fit, center),
    !isModern(fit.system),
    !isForLand(fit.system),
    obscurity(fit.system),
  ];
  return fits
    .sort(byRanks(ranksOf))
    .slice(0, MAX_OFFERS)
    .map((fit) => toOffer(fit, fits, whereabouts));
}
