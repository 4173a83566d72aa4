import * as v from "valibot";

/**
 * How one kind of record is stored, on the device and in a backup. `steps[0]` turns version 1 into version 2, and so
 * on, so adding a step raises this kind's version and no other's. A new optional field needs no step.
 */
export function defineFormat(schema, steps = []) {
  const version = steps.length + 1;
  return {
    version,
    /** Today's record from `data` of version `from`. Throws where it is not one, or is from a later release. */
    read(data, from = version) {
      if (!Number.isInteger(from) || from < 1 || from > version) throw new Error(`Unknown record format ${from}`);
      let current = data;
      for (const step of steps.slice(from - 1)) current = step(current);
      return v.parse(schema, current);
    },
  };
}

export const ANY_DATA = defineFormat(v.any());

export const TEXT = v.pipe(v.string(), v.nonEmpty());
export const COLOR = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));
export const MOMENT = v.pipe(
  v.string(),
  v.check((iso) => !Number.isNaN(Date.parse(iso))),
);

/** `record` with `changes` made. A change to undefined takes the field away. */
export function withChanges(record, changes) {
  const changed = { ...record, ...changes };
  for (const name in changes) if (changes[name] === undefined) delete changed[name];
  return changed;
}

/** Those of the `fields` (a table of schemas) that `source` has. */
export function pickFields(source, fields) {
  const picked = {};
  for (const name in fields) if (source[name] !== undefined) picked[name] = source[name];
  return picked;
}
