import AsyncStorage, { storageDevice } from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { any } from "valibot";
import { defineFormat } from "../../utils/saved/format";
import { createCollection } from "./collection";
import { writeRecord } from "./records";

const notes = createCollection("note");
const long = (id, unit = "x") => ({ id, text: unit.repeat(900_000 / unit.length) });

test("a small record is one plain row", async () => {
  await notes.write([{ id: "a", text: "hi" }]);
  expect(JSON.parse(await AsyncStorage.getItem("note:a"))).toEqual({ version: 1, data: { id: "a", text: "hi" } });
});

test("text over 2 MB cannot be read from one row, but comes back from a collection", async () => {
  const record = long("a", "畑");
  await writeRecord("plain", record);
  await expect(AsyncStorage.getItem("plain")).rejects.toThrow("Row too big");
  await notes.write([record]);
  expect((await notes.readAll()).records).toEqual([record]);
});

test("any text survives being cut into parts", async () => {
  const unit = fc.constantFrom("🌾", "\n", "\t", '},{"lat":', ',"lng":', "\\", '"', "\ud83c", "ש");
  const holds = async (pattern, shift) => {
    const record = { id: "a", text: "x".repeat(399_950 + shift) + pattern.repeat(40), at: [{ lat: 1, lng: 2 }] };
    await notes.write([record]);
    const { records } = await notes.readAll();
    return JSON.stringify(records) === JSON.stringify([record]);
  };
  const pattern = fc.string({ unit, minLength: 1, maxLength: 4 });
  await fc.assert(fc.asyncProperty(pattern, fc.nat(5), holds), {
    seed: 4,
    numRuns: 20,
    examples: [
      ["🌾", 0],
      ["🌾", 1],
    ],
  });
});

test("replacing or removing a long record leaves none of its parts", async () => {
  await notes.write([long("a"), long("a:b")]);
  await notes.write([{ id: "a" }]);
  expect((await notes.readAll()).records).toEqual([{ id: "a" }, long("a:b")]);
  await notes.remove(["a:b"]);
  expect(await AsyncStorage.getAllKeys()).toEqual(["note:a"]);
});

test("unreadable records hide no others, and stay as they are", async () => {
  await notes.write([{ id: "good" }, long("torn")]);
  await AsyncStorage.removeItem((await AsyncStorage.getAllKeys()).at(-1));
  await AsyncStorage.multiSet([
    ["note:garbled", '{"version":1,"da'],
    ["note:newer", '{"version":2,"data":{"id":"newer"}}'],
    ["note:huge", "x".repeat(3_000_000)],
  ]);
  const keys = await AsyncStorage.getAllKeys();
  expect(await notes.readAll()).toEqual({ records: [{ id: "good" }], unreadableCount: 4 });
  expect(await AsyncStorage.getAllKeys()).toEqual(keys);
});

test("a collection leaves another's records and parts alone", async () => {
  const others = createCollection("notebook");
  await others.write([long("a")]);
  expect((await notes.readAll()).records).toEqual([]);
  await notes.remove(["a"]);
  expect((await others.readAll()).records).toEqual([long("a")]);
});

test("older records go through their steps once, and a full device only puts that off", async () => {
  await notes.write([{ id: "a", text: "hi" }]);
  const shout = jest.fn((note) => ({ ...note, text: `${note.text}!!!` }));
  const newer = createCollection("note", defineFormat(any(), [shout]));
  const expected = { records: [{ id: "a", text: "hi!!!" }], unreadableCount: 0 };
  storageDevice.fill();
  expect([await newer.readAll(), await newer.readAll()]).toEqual([expected, expected]);
  storageDevice.recover();
  await newer.readAll();
  shout.mockClear();
  expect(await newer.readAll()).toEqual(expected);
  expect(shout).not.toHaveBeenCalled();
});

test("calls take effect in the order made", async () => {
  await Promise.all([notes.write([long("a")]), notes.write([{ id: "a" }, { id: "b" }]), notes.remove(["b"])]);
  expect((await notes.readAll()).records).toEqual([{ id: "a" }]);
});
