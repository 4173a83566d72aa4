const TOKEN = /([A-Za-z_]\w*)\s*[[(]|([\])])|"+([^"]*)"+|([^\s,[\]()"]+)/g;

/** The first node of well-known text, as `{ kind, values, children }`. Undefined where its brackets do not close. */
export function parseWkt(text) {
  const open = [];
  for (const [, kind, closing, quoted, word] of text.replace(/([[(,]\s*)""(?=\s*[,\])])/g, '$1" "').matchAll(TOKEN)) {
    const node = open[open.length - 1];
    if (kind) {
      open.push({ kind: kind.toUpperCase(), values: [], children: [] });
      node?.children.push(open[open.length - 1]);
    } else if (closing && open.length === 1) return node;
    else if (closing) open.pop();
    else node?.values.push(quoted ?? word);
  }
  return undefined;
}

export const childOf = (node, ...kinds) => node?.children.find(({ kind }) => kinds.includes(kind));

export const numberOf = (node, index = 1) => Number(node?.values[index]);

/** The EPSG code that a node gives for itself. */
export function codeOf(node) {
  const authority = childOf(node, "AUTHORITY", "ID");
  return /^epsg$/i.test(authority?.values[0]) ? numberOf(authority) : undefined;
}
