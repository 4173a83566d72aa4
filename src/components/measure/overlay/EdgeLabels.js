import EdgeLabel from "./EdgeLabel";

/** Draws what `layOutLabels` or `liveLabels` gave, inside an <Svg>. */
export default function EdgeLabels({ labels, isLive }) {
  return labels.map(({ key, ...label }) => <EdgeLabel key={key} isLive={isLive} {...label} />);
}
