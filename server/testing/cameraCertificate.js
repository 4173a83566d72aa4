// Certificates for loopback, made when a test needs them so that no key is kept in the project.
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { scratchDir } from "./scratch.js";

const openssl = (args, cwd) => spawnSync("openssl", args.split(/\s+/), { cwd });

/** Pass it to the tests that make certificates. */
export const needsOpenssl = { skip: openssl("version").status !== 0 && "openssl is not installed" };

/** `{ key, cert }` for a server, and the `file` that makes a process trust it through NODE_EXTRA_CA_CERTS. */
export function makeCertificate(subject = "IP:127.0.0.1") {
  const directory = scratchDir();
  const [keyFile, file] = ["key.pem", "cert.pem"].map((name) => path.join(directory, name));
  openssl(
    `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=${path.basename(directory)} -addext subjectAltName=${subject}
    -keyout key.pem -out cert.pem`,
    directory,
  );
  return { key: fs.readFileSync(keyFile), cert: fs.readFileSync(file), file };
}
