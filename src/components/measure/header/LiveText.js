import { useFigure } from "./useFigure";

/** `textOf(figures)` as bare text, apart from its styled parent, so that a move of the finger renders only a string. */
export default function LiveText({ textOf }) {
  return useFigure(textOf);
}
