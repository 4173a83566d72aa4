/** Reads a file that scripts/generators/pages.js keeps out of a page's script. A picture comes as base64 or a Blob. */
export async function readAside(name) {
  const template = document.getElementById(name);
  if (template) return template.content.textContent;
  const response = await fetch(`/pages/${name}`);
  if (!response.ok) throw new Error(`${name} answered ${response.status}`);
  return name.endsWith(".webp") ? response.blob() : response.text();
}
