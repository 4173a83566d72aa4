/**
 * The measured area of a measurement's whole parcel, and by how much that is above the area declared for it, in m² and
 * as a share. Both are NaN where none is declared.
 */
export function compareWithDeclared({ areaM2, part, declaredAreaM2 }) {
  const totalM2 = (areaM2 ?? 0) + (part?.otherPartsM2 ?? 0);
  return { totalM2, differenceM2: totalM2 - declaredAreaM2, share: totalM2 / declaredAreaM2 - 1 };
}
