// A dial that lies on the ground ahead and turns with the view: an arrow for each next photo, and a mark for north.
const STYLE = `
.ground { position: fixed; left: 50%; bottom: max(170px, 24%); transform: perspective(500px) rotateX(42deg); }
.dial, .dial > * { position: absolute; }
.dial button { left: -36px; top: -36px; width: 72px; height: 72px; padding: 6px; border: 0; background: none; cursor: pointer; }
.dial button:active { opacity: 0.6; }
.dial svg { fill: #fff; stroke: rgba(0, 0, 0, 0.55); stroke-width: 1.5; stroke-linejoin: round; }
.dial b { left: -17px; top: -17px; width: 34px; border-radius: 50%; background: rgba(0, 0, 0, 0.7); color: #fff;
  font: 700 15px/34px system-ui, sans-serif; text-align: center; pointer-events: none; }
.dial b::before { content: ""; position: absolute; left: 10px; top: -17px; border: 7px solid transparent; border-bottom: 11px solid #ff3b30; }`;

const CHEVRON = '<svg viewBox="0 0 40 40"><path d="M20 5 38 24 31 32 20 20 9 32 2 24Z"/></svg>';
const ARROW_RADIUS_PX = 68;

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

export function createArrows(onStep) {
  const dial = element("div", { className: "dial" });
  document.head.append(element("style", { textContent: STYLE }));
  document.body.appendChild(element("div", { className: "ground" })).append(dial);

  function arrowTo({ panoId, bearing, label }) {
    const arrow = element("button", { innerHTML: CHEVRON, ariaLabel: label, onclick: () => onStep(panoId) });
    arrow.style.transform = `rotate(${bearing}deg) translateY(-${ARROW_RADIUS_PX}px)`;
    return arrow;
  }

  return {
    show({ neighbours, heading, northLabel }) {
      const north = heading === null ? [] : [element("b", { textContent: northLabel })];
      dial.replaceChildren(...north, ...neighbours.map(arrowTo));
    },
    turnTo(heading) {
      dial.style.transform = `rotate(${-heading}deg)`;
    },
  };
}
