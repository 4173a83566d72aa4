// Ring 0 of a shape is its outline, and ring 1 its first hole. A ring does not repeat its first point.
export const ringsOf = ({ points, holes }) => [points, ...(holes ?? [])];

export function changeRing(shape, ring, change) {
  const [points, ...holes] = ringsOf(shape).map((own, number) => (number === ring ? change(own) : own));
  return { ...shape, points, holes };
}
