// A mark is a box on a board (see board.js) with its `lines` of text, and perhaps a `leader` or an `angle`.
import { roomIn } from "./room.js";

const DOT = { width: 4, height: 4 };
// A number may cover the edges of its shape a little, but not hide it.
const LEAST_ROOM_FOR_NUMBER = 0.7;

/**
 * A mark for each of `items` ({ shape or point, number, wordings }) that finds a place. It has the first of the item's
 * wordings (lists of lines) that fits inside its shape or beside its point, or else `isNumber` and only the number.
 * `sizeOf(lines)` measures, and a number is moved up to `rings` times its height away.
 */
export function placeNames(items, board, { project, sizeOf, rings }) {
  const entries = items.map((item) => {
    const findRoom = item.shape ? roomIn(item.shape, project) : () => ({ point: item.point, room: 0 });
    const size = sizeOf([item.number]);
    const { point, room } = findRoom(size);
    return { item, findRoom, room, box: { ...project(point), ...size } };
  });

  function named({ item, findRoom, room, box }) {
    if (item.shape && room < 1) return undefined;
    for (const lines of item.wordings) {
      const size = sizeOf(lines);
      const inside = findRoom(size);
      const place = item.shape
        ? inside.room >= 1 && board.takeIfFree({ ...project(inside.point), ...size })
        : board.takeNear(box, size, 1);
      if (place) return { ...place, lines };
    }
    return undefined;
  }

  function numbered({ item, room, box }) {
    const place = (room >= LEAST_ROOM_FOR_NUMBER && board.takeIfFree(box)) || board.takeNear(box, box, rings);
    return place && { ...place, lines: [item.number], isNumber: true };
  }

  for (const { room, box } of entries) if (room < LEAST_ROOM_FOR_NUMBER) board.take({ ...box, ...DOT });
  // Those that can stand on their own shape go first, the tightest leading, so that no stranger takes their place.
  const turnOf = ({ item, room }) => (room >= LEAST_ROOM_FOR_NUMBER ? -1 / (1 + room) : item.shape ? 1 : 2);
  return entries
    .sort((a, b) => turnOf(a) - turnOf(b))
    .flatMap((entry) => {
      const mark = named(entry) ?? numbered(entry);
      return mark ? [{ ...mark, item: entry.item }] : [];
    });
}
