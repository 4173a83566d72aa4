import { buffer } from "node:stream/consumers";
import { openTab, tapControl } from "./suite.js";

/** Taps the button `control`, and answers the browser's file dialog with this file. */
export async function chooseFile(page, control, name, content) {
  const button = page.getByRole("button", { name: control }).first();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button.tap()]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

export async function importFile(page, name, content) {
  await openTab(page, "Saved");
  await chooseFile(page, "Import a file", name, content);
}

/** Taps the button whose name starts with `title`, and resolves to the `{ name, content }` that it downloads. */
export async function download(page, title) {
  const button = page.getByRole("button", { name: new RegExp(`^${title}`) });
  const [file] = await Promise.all([page.waitForEvent("download"), button.tap()]);
  return { name: file.suggestedFilename(), content: await buffer(await file.createReadStream()) };
}

export async function openShare(page, measurementName) {
  await openTab(page, "Saved");
  await tapControl(page, `Actions for ${measurementName}`);
  await tapControl(page, "Share");
}
