// The engine's translations have gaps, where it falls back on English. Such a step gets a plain phrase of our own.
import { PHRASES } from "./phrases.js";

// Each of the engine's English phrases and labels has one of these, and its translations do not.
const ENGLISH =
  /(?<!\p{L})(the|onto|toward|at|Then|Take|Turn|Enter|Exit|Bear|Make|Merge|Pass|Change to|Park your|Ferry|Continue (on|for|to)|straight|ways|a quarter)(?![\p{L}'’])/u;

// The engine's maneuver types that their arrow does not describe.
const PHRASE_OF_TYPE = {
  27: "leaveRoundabout",
  39: "elevator",
  40: "stairs",
  41: "escalator",
  42: "enterBuilding",
  43: "leaveBuilding",
  44: "changeFloor",
};

const signsOf = ({ sign = {} }) => Object.values(sign).flatMap((elements) => elements.map(({ text }) => text));
const streetsOf = (step) => step?.begin_street_names ?? step?.street_names ?? [];

function plainInstruction(step, next, maneuver, phrases) {
  const isEntry = maneuver === "roundabout" && !(step.type in PHRASE_OF_TYPE);
  const exit = step.roundabout_exit_count;
  const phrase = phrases[PHRASE_OF_TYPE[step.type] ?? (isEntry && !exit ? "enterRoundabout" : maneuver)].replace(
    "#",
    exit,
  );
  const streets = streetsOf(isEntry && exit ? next : step).join("/") || signsOf(step).join("/");
  const way = step.instruction.includes("the crosswalk") ? phrases.crosswalk : streets;
  return way ? `${phrase}: ${way}` : phrase;
}

/** `{ instruction, spoken }` for one of the engine's steps, which `next` follows. */
export function wordingOf(step, next, maneuver, lang) {
  const { instruction, verbal_pre_transition_instruction: spoken = instruction } = step;
  if (!PHRASES[lang]) return { instruction, spoken };
  // A street may be called "Turn Lane" in any language.
  const names = [step, next ?? {}].flatMap((one) => [...streetsOf(one), ...(one.street_names ?? []), ...signsOf(one)]);
  const isEnglish = (text) => ENGLISH.test(names.reduce((rest, name) => rest.replaceAll(name, "…"), text));
  const written = isEnglish(instruction) ? plainInstruction(step, next, maneuver, PHRASES[lang]) : instruction;
  return { instruction: written, spoken: isEnglish(spoken) ? written : spoken };
}
