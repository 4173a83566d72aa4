const counted = (table = {}) => Object.entries(table).map(([label, count]) => `${count.toLocaleString("en")} ${label}`);

export const keptSummary = (source) => counted(source.kept).join(", ");

export function printAdded(source) {
  console.log(`Added ${source.name} (${source.kind}): ${keptSummary(source)}`);
  for (const note of counted(source.notes)) console.log(`  ${note}`);
  const skipped = counted(source.skipped);
  if (skipped.length > 0) console.log(["Skipped:", ...skipped].join("\n  "));
}

const PROGRESS_MS = { terminal: 100, log: 2000 };

/** Runs `work(progress)`, showing its lines on standard error: in place in a terminal, and now and then in a log. */
export async function withProgress(work) {
  const { isTTY } = process.stderr;
  let shownAt = 0;
  function progress(line) {
    if (Date.now() - shownAt < PROGRESS_MS[isTTY ? "terminal" : "log"]) return;
    shownAt = Date.now();
    process.stderr.write(isTTY ? `\r\x1b[K${line}` : `${line}\n`);
  }
  try {
    return await work(progress);
  } finally {
    if (isTTY) process.stderr.write("\r\x1b[K");
  }
}
