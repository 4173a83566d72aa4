// Cameras that are only links: we fetch no picture of theirs, and the app opens them in the system's browser.

/** Their terms bar reuse or copies of the pictures, or ask not to be polled. */
const RESERVED_HOSTS = ["trafficnz.info", "tirol.gv.at", "foto-webcam.eu", "phenocam.nau.edu", "river.go.jp"];

/** A host stands for its subdomains too. */
export function isLinkOnly(hostname, { linkOnlyHosts = [] }) {
  const covers = (host) => `.${hostname.replace(/\.$/, "")}`.endsWith(`.${host}`);
  return RESERVED_HOSTS.some(covers) || linkOnlyHosts.some(covers);
}
