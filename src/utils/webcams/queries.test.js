import { findCountries, nearQuery, playablePart } from "./queries";

const NAMES = { AT: "Österreich", PL: "Polen", NO: "Norwegen", TR: "Türkei" };
const german = { language: "de", countryName: (code) => NAMES[code] };
const countries = Object.keys(NAMES).map((countryCode) => ({ countryCode }));
const find = (text) => findCountries(countries, text, german).map(({ name }) => name);

test("countries sort as their language does", () => {
  expect(find("")).toEqual(["Norwegen", "Österreich", "Polen", "Türkei"]);
});

test("search ignores case and accents, and knows country codes", () => {
  expect(find("OSTER")).toEqual(["Österreich"]);
  expect(find(" turk ")).toEqual(["Türkei"]);
  expect(find("pl")).toEqual(["Polen"]);
});

test("a position is blurred to about a kilometre before it is sent", () => {
  expect(nearQuery({ lat: 47.376887, lng: 8.541694 })).toEqual({ near: "47.38,8.54" });
});

test("the player gets no links, and carries on with the first camera that the list has not reached", () => {
  const cameras = [{ media: "still" }, { media: "page" }, { media: "page" }];
  expect(playablePart({ cameras, next: { text: "Paris", pages: 1, offset: 3 } })).toEqual({
    cameras: [cameras[0]],
    next: { text: "Paris", pages: null, offset: 1 },
  });
});
