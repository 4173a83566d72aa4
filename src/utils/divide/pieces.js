// A piece is a shape with its sizes, and with the number of its `share` or the `role` that it has in an offset.
import { countCharacters, fitName, MAX_NAME_LENGTH } from "../measurements/names.js";

export const MAX_SHARES = 500;

/**
 * `pieces`, each with a `mark` that tells it from the others ("2", "2.1", "strip") and a `name` that adds the mark to
 * `sourceName`. `wordFor(role)` words a role.
 */
export function namePieces(pieces, sourceName, wordFor = () => "") {
  const stems = pieces.map(({ share, role }) => String(share ?? (role ? wordFor(role) : "")));
  return pieces.map((piece, index) => {
    const stem = stems[index];
    const first = stems.indexOf(stem);
    const number = first === stems.lastIndexOf(stem) ? "" : index - first + 1;
    const mark = [stem, number].filter(Boolean).join(piece.share ? "." : " ");
    const name = `${fitName(sourceName, MAX_NAME_LENGTH - countCharacters(mark) - (mark ? 1 : 0))} ${mark}`.trim();
    return { ...piece, mark, name };
  });
}

/** What a piece takes over from the measurement that it was made of. A declared area was the whole's, and is left. */
export const heritageOf = ({ notes, groupId, color, rateIds, attributes, grid }) => ({
  notes,
  groupId,
  color,
  rateIds,
  attributes,
  grid,
});
