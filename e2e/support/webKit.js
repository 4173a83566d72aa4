// An iPhone's WebView is WebKit, and so is Debian's WebKitGTK, which speaks WebDriver.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { eventually } from "./suite.js";

const isMissing = (program) => Boolean(spawnSync(program, ["--help"]).error);
export const NO_WEBKIT = ["WebKitWebDriver", "xvfb-run"].some(isMissing) && "needs webkit2gtk-driver and xvfb";

async function freePort() {
  const server = net.createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Opens `url` until the test `t` ends. The page has Playwright's `evaluate` and `screenshot`. */
export async function openInWebKit(t, url) {
  const port = await freePort();
  const args = ["--auto-servernum", "WebKitWebDriver", `--port=${port}`];
  const driver = spawn("xvfb-run", args, { detached: true, stdio: "ignore" });
  t.after(() => process.kill(-driver.pid));

  async function ask(path, body) {
    const options = body && { method: "POST", body: JSON.stringify(body) };
    const { value } = await (await fetch(`http://127.0.0.1:${port}${path}`, options)).json();
    if (value?.error) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }

  await eventually(() => ask("/status"));
  const session = `/session/${(await ask("/session", { capabilities: {} })).sessionId}`;
  await ask(`${session}/url`, { url });
  return {
    evaluate: (run, input) =>
      ask(`${session}/execute/sync`, { script: `return (${run})(arguments[0])`, args: [input] }),
    screenshot: async () => Buffer.from(await ask(`${session}/screenshot`), "base64"),
  };
}
