const FLAG_OFFSET = 0x1f1e6 - "A".charCodeAt(0);

/** The flag emoji of an ISO 3166 alpha-2 code. */
export const flagOf = (countryCode) =>
  String.fromCodePoint(...[...countryCode].map((letter) => letter.charCodeAt(0) + FLAG_OFFSET));
