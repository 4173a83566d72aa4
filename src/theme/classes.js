import { clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { FONTS, RADII, TYPE } from "./tokens";

const merge = extendTailwindMerge({
  override: {
    classGroups: {
      "font-size": [{ text: Object.keys(TYPE) }],
      "font-family": [{ font: Object.keys(FONTS) }],
      "font-weight": [],
    },
  },
  extend: { theme: { borderRadius: Object.keys(RADII) } },
});

/** Joins class names; where two set the same property, the later one wins. */
export const classes = (...names) => merge(clsx(names));
