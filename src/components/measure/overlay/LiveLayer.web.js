// A canvas that is painted straight from the store: a move then costs no render, no style and no layout.
import { useCallback } from "react";
import { useMeasureViewStore } from "../../../state/measure/measureViewStore";
import { usePreviewStore } from "../../../state/measure/previewStore";
import { liveStrokes } from "./markStrokes";
import { pillOf } from "./pillOf";

const STYLE = { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" };
const PEN = { lineJoin: "round", textAlign: "center", textRendering: "optimizeSpeed", fontKerning: "none" };

function paintStroke(pen, { d, stroke, strokeWidth, strokeLinecap = "butt", strokeDasharray = [] }) {
  Object.assign(pen, { strokeStyle: stroke, lineWidth: strokeWidth, lineCap: strokeLinecap });
  pen.setLineDash(strokeDasharray);
  pen.stroke(new Path2D(d));
}

function paintLabel(pen, label) {
  const { box, type } = pillOf({ ...label, isLive: true });
  pen.fillStyle = box.fill;
  pen.beginPath();
  pen.roundRect(box.x, box.y, box.width, box.height, box.rx);
  pen.fill();
  Object.assign(pen, { fillStyle: type.fill, font: `${type.fontSize}px ${type.fontFamily}` });
  pen.fillText(label.text, type.x, type.y);
}

/** What a drag changes, drawn over the shape as it was. */
export default function LiveLayer({ color }) {
  const isDragging = usePreviewStore((state) => state.preview !== null);
  const { width, height } = useMeasureViewStore((state) => state.size);

  const follow = useCallback(
    (canvas) => {
      Object.assign(canvas, { width: width * devicePixelRatio, height: height * devicePixelRatio });
      const pen = Object.assign(canvas.getContext("2d"), PEN);
      pen.scale(canvas.width / width, canvas.height / height);
      function paint({ preview }) {
        pen.clearRect(0, 0, width, height);
        if (!preview) return;
        for (const stroke of liveStrokes(preview, color)) paintStroke(pen, stroke);
        for (const label of preview.labels) paintLabel(pen, label);
      }
      paint(usePreviewStore.getState());
      return usePreviewStore.subscribe(paint);
    },
    [color, width, height],
  );

  return isDragging && <canvas ref={follow} aria-hidden data-testid="live-layer" style={STYLE} />;
}
