import { namePieces } from "./pieces";

const namesOf = (...args) => namePieces(...args).map(({ name }) => name);

test("pieces are named after their source", () => {
  expect(namesOf([{ share: 1 }, { share: 2 }, { share: 2 }], "North")).toEqual(["North 1", "North 2.1", "North 2.2"]);
  const offset = [{ role: "inner" }, { role: "strip" }, { role: "strip" }];
  expect(namesOf(offset, "North", (role) => role)).toEqual(["North inner", "North strip 1", "North strip 2"]);
  expect(namesOf([{}], "North")).toEqual(["North"]);
});

test("a long name gives way to the number", () => {
  expect(namesOf([{ share: 12 }], "a".repeat(60))).toEqual([`${"a".repeat(57)} 12`]);
});
