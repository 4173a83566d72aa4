// What people call countries, and the parts of them that they add to a town's name.
import countries from "i18n-iso-countries";
import { baseLanguage, LANGUAGES } from "../../src/utils/languages.js";

const EVERYDAY_NAMES = {
  GB: "Britain",
  KR: "Korea",
  NL: "Holland",
  US: "America",
  VA: "Vatican",
};

export const PARTS_OF_THE_UK = ["England", "Scotland", "Wales", "Northern Ireland"];

export const US_STATES =
  `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,CT Connecticut,DE Delaware,
  DC District of Columbia,FL Florida,GA Georgia,HI Hawaii,ID Idaho,IL Illinois,IN Indiana,IA Iowa,KS Kansas,KY Kentucky,
  LA Louisiana,ME Maine,MD Maryland,MA Massachusetts,MI Michigan,MN Minnesota,MS Mississippi,MO Missouri,MT Montana,
  NE Nebraska,NV Nevada,NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,NC North Carolina,ND North Dakota,
  OH Ohio,OK Oklahoma,OR Oregon,PA Pennsylvania,RI Rhode Island,SC South Carolina,SD South Dakota,TN Tennessee,TX Texas,
  UT Utah,VT Vermont,VA Virginia,WA Washington,WV West Virginia,WI Wisconsin,WY Wyoming`
    .split(/,\s*/)
    .map((entry) => ({ state: entry.slice(0, 2), name: entry.slice(3) }));

const NAMERS = Object.keys(LANGUAGES).flatMap((language) =>
  ["long", "short"].map((style) => new Intl.DisplayNames(language, { type: "region", style })),
);

/** A country's names in all of the app's languages. */
export const namesOfCountry = (code) => [
  ...NAMERS.map((namer) => namer.of(code)),
  ...Object.keys(LANGUAGES).flatMap(
    (language) => countries.getName(code, baseLanguage(language), { select: "all" }) ?? [],
  ),
  ...(EVERYDAY_NAMES[code]?.split(",") ?? []),
];
