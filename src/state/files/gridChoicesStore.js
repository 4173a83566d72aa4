import { array, boolean, object } from "valibot";
import { defineFormat, TEXT } from "../../utils/saved/format";
import { createStoredValue } from "../app/storedValue";

const MAX_CHOICES = 10;
const ChoiceSchema = object({ definition: TEXT, isSwapped: boolean() });

export const GRID_CHOICE_FORMAT = defineFormat(ChoiceSchema);

const stored = createStoredValue("gridChoices", { choices: array(ChoiceSchema) }, () => ({ choices: [] }));

export const loadGridChoices = stored.load;

/** The coordinate systems that the user chose for files that named none, the latest first. */
export const listGridChoices = () => stored.useStore.getState().choices;

const notIn = (choices) => (choice) => choices.every(({ definition }) => definition !== choice.definition);

export const rememberGridChoice = (choice) =>
  stored.update({ choices: [choice, ...listGridChoices().filter(notIn([choice]))].slice(0, MAX_CHOICES) });

/** Adds a backup's choices after this device's own, and resolves to those that it added. */
export async function restoreGridChoices(choices) {
  const own = listGridChoices();
  const added = choices.filter(notIn(own)).slice(0, Math.max(0, MAX_CHOICES - own.length));
  if (added.length > 0 && !(await stored.update({ choices: [...own, ...added] }))) {
    throw new Error("The coordinate systems were not written");
  }
  return added;
}
