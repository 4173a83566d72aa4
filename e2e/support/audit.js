// Finds what a reader would trip over on the screen as it stands. It runs in the page, so it is one function.

/** Gives a line for each fault. Text that contains one of `usersWords` may end in an ellipsis. */
function findFaults(usersWords) {
  const SLACK = 1.5;
  const TOUCH_TARGET = 44;
  const CONTROLS =
    "input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]";
  const SPACED_WORD = /[\p{Script=Latin}\p{Script=Cyrillic}\d]{2,}/gu;
  const faults = new Set();
  const root = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;

  const nameOf = (element) =>
    (element.ariaLabel ?? element.textContent).replace(/[\p{Co}]/gu, "").trim() || element.dataset.testid;
  const report = (fault, ...elements) =>
    faults.add(`${fault}: ${elements.map((element) => `"${nameOf(element)?.slice(0, 60)}"`).join(" / ")}`);
  // Pins move with the ground, and may lie under anything.
  const isShown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true], [data-lat], svg");
  const boxOf = (element) => element.getBoundingClientRect().toJSON();

  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0).map((line) => line.toJSON());
  }

  /** The part of `box` that shows now, and whether some of it can never be scrolled into view. */
  function clip(box, element) {
    const shown = { ...box };
    let isLost = false;
    for (const [overflow, start, end] of [
      ["overflowX", "left", "right"],
      ["overflowY", "top", "bottom"],
    ]) {
      let reach = box;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const kind = getComputedStyle(parent)[overflow];
        if (kind === "visible") continue;
        const frame = boxOf(parent);
        shown[start] = Math.max(shown[start], frame[start]);
        shown[end] = Math.min(shown[end], frame[end]);
        if (kind === "hidden") isLost ||= reach[start] < frame[start] - SLACK || reach[end] > frame[end] + SLACK;
        else {
          isLost ||= frame[end] - frame[start] < Math.min(TOUCH_TARGET, reach[end] - reach[start]) - SLACK;
          reach = frame;
        }
      }
    }
    return { shown, isLost };
  }

  /** What lies over the middle or an end of `box`, if it is opaque enough to hide it. */
  function coverOf(box, element) {
    if (box.right - box.left < 8 || box.bottom - box.top < 8) return undefined;
    const [x, y] = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
    const [reachX, reachY] = [(box.right - box.left) / 2 - 3, (box.bottom - box.top) / 2 - 4];
    const spots = [-1, -0.5, 0, 0.5, 1].map((share) => [x + share * reachX, y]);
    for (const spot of [...spots, [x, y - reachY], [x, y + reachY]]) {
      const stack = document.elementsFromPoint(...spot);
      const cover = stack.slice(0, Math.max(0, stack.indexOf(element))).find((other) => {
        const alpha = Number(getComputedStyle(other).backgroundColor.match(/[\d.]+/g)[3] ?? 1);
        return !element.contains(other) && (alpha > 0.5 || other.matches(CONTROLS) || other.dir === "auto");
      });
      // A menu lies over the screen on purpose, as a toast does over a list that can be scrolled clear of it.
      const isMeant =
        cover?.closest("[data-testid=tool-menu]") || (cover?.closest("[data-testid=toast]") && isInList(element));
      if (cover && !isMeant) return cover;
    }
    return undefined;
  }

  const isInList = (element) =>
    Boolean(element) && (getComputedStyle(element).overflowY === "auto" || isInList(element.parentElement));

  function checkPlace(box, element) {
    const { shown, isLost } = clip(box, element);
    if (isLost) report("out of reach", element);
    const cover = coverOf(shown, element);
    if (cover) report("covered", element, cover);
  }

  function checkText(node) {
    const element = node.parentElement;
    const style = getComputedStyle(element);
    const isUsers = usersWords.some((words) => node.data.includes(words));
    const isTooTall = element.scrollHeight > element.clientHeight + parseFloat(style.fontSize) / 2;
    if (style.overflowX !== "visible" && (element.scrollWidth > element.clientWidth || isTooTall)) {
      if (!isUsers) report("cut short", element);
      return checkPlace(boxOf(element), element);
    }
    const own = boxOf(element);

    for (const line of linesOf(node)) {
      // A font's own height may pass the line's.
      checkPlace({ ...line, top: Math.max(line.top, own.top), bottom: Math.min(line.bottom, own.bottom) }, element);
    }
    // A browser lets a long word run into the padding, where a phone would break it.
    const frame = boxOf(element.parentElement);
    const { paddingLeft, paddingRight } = getComputedStyle(element.parentElement);
    const overrun = Math.max(
      frame.left + parseFloat(paddingLeft) - own.left,
      own.right - frame.right + parseFloat(paddingRight),
    );
    if (overrun > SLACK) report("spills over", element);
    for (const { 0: word, index } of isUsers ? [] : node.data.matchAll(SPACED_WORD)) {
      const lines = linesOf(node, index, index + word.length);
      if (lines.length > 1 && lines.at(-1).top >= lines[0].top + lines[0].height / 2)
        report(`"${word}" broken`, element);
    }
  }

  function checkControl(element) {
    const box = boxOf(element);
    const name = element.ariaLabel ?? element.textContent;
    if (!/[\p{L}\p{N}]/u.test(name) || /undefined|\[missing/.test(name)) report("unnamed", element.parentElement);
    if (Math.min(box.width, box.height) < TOUCH_TARGET - 0.5) report("small target", element);
    checkPlace(box, element);
    if (!element.placeholder || element.value) return;
    const pen = new OffscreenCanvas(1, 1).getContext("2d");
    const { fontSize, fontFamily } = getComputedStyle(element);
    pen.font = `${fontSize} ${fontFamily}`;
    if (pen.measureText(element.placeholder).width > element.clientWidth) report("placeholder cut short", element);
  }

  // Hit tests skip what lets touches through, which still hides what is under it.
  const solid = Object.assign(document.createElement("style"), {
    textContent: "html body *:not(#none) { pointer-events: auto !important }",
  });
  document.head.append(solid);
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    if (walker.currentNode.data.trim() && isShown(walker.currentNode.parentElement)) checkText(walker.currentNode);
  }
  [...root.querySelectorAll(CONTROLS)].filter(isShown).forEach(checkControl);
  for (const element of root.querySelectorAll("img, iframe, [role=img], [role=progressbar], [role=radiogroup]")) {
    const isNamed = element.ariaLabel || element.title || element.hasAttribute("alt");
    if (isShown(element) && !isNamed) report(`unnamed ${element.role ?? element.localName}`, element);
  }
  solid.remove();
  return [...faults];
}

/** Text that is cut or broken, things covered or out of reach, and controls that are unnamed or too small. */
export const auditScreen = (page, usersWords = []) => page.evaluate(findFaults, usersWords);
