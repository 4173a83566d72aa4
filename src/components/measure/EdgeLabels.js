import EdgeLabel from "./EdgeLabel";

/** Draws what `layOutLabels` gave, inside an <Svg>. */
export default function EdgeLabels({ labels }) {
  return labels.map(({ key, ...label }) => <EdgeLabel key={key} {...label} />);
}
