// Writes the OSM PBF format (wiki.openstreetmap.org/wiki/PBF_Format), for test data of our own making.
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

const UNITS_PER_DEGREE = 1e7;
const BLOCK_ELEMENTS = 8000;
export const MEMBER_TYPES = ["node", "way", "relation"];
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return Buffer.from(pbf.finish());
}

const deltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

function framed(type, content) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function writeElement(pbf, { type, id, tags = {}, lat, lng, refs, members }, stringId) {
  pbf[type === "node" ? "writeSVarintField" : "writeVarintField"](1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
  pbf.writePackedVarint(3, Object.values(tags).map(stringId));
  if (type === "node") {
    pbf.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
    pbf.writeSVarintField(9, Math.round(lng * UNITS_PER_DEGREE));
  } else if (type === "way") {
    pbf.writePackedSVarint(8, deltas(refs));
  } else {
    const column = (read) => members.map(read);
    pbf.writePackedVarint(
      8,
      column((member) => stringId(member.role)),
    );
    pbf.writePackedSVarint(9, deltas(column((member) => member.ref)));
    pbf.writePackedVarint(
      10,
      column((member) => MEMBER_TYPES.indexOf(member.type)),
    );
  }
}

function dataBlock(elements) {
  const strings = new Map([["", 0]]);
  const stringId = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const write = (element, pbf) => writeElement(pbf, element, stringId);
  const group = message((pbf) => {
    for (const element of elements) pbf.writeMessage(GROUP_FIELDS[element.type], write, element);
  });
  return message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((_id, text) => table.writeStringField(1, text))),
    );
    pbf.writeBytesField(2, group);
  });
}

/**
 * The bytes of an .osm.pbf file that holds `elements`, in the order of `types`. Each of `copies` is a function that
 * every element passes through, so that a large file needs no large list.
 */
export function encodeOsm(elements, types = MEMBER_TYPES, copies = [(element) => element]) {
  const header = message((pbf) => pbf.writeStringField(4, "OsmSchema-V0.6"));
  const blocks = [framed("OSMHeader", header)];
  for (const type of types) {
    const ofType = elements.filter((element) => element.type === type);
    for (const copy of copies) {
      for (let start = 0; start < ofType.length; start += BLOCK_ELEMENTS)
        blocks.push(framed("OSMData", dataBlock(ofType.slice(start, start + BLOCK_ELEMENTS).map(copy))));
    }
  }
  return Buffer.concat(blocks);
}
