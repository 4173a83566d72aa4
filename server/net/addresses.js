// Which addresses the backend may contact: public ones only or, under LOCAL_ONLY, loopback ones only.
import net from "node:net";
import ipaddr from "ipaddr.js";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

/** The IP address that a URL's hostname spells out, or null for a name. */
export function literalAddress(hostname) {
  const bare = hostname.replace(/^\[|\]$/g, "");
  return net.isIP(bare) ? bare : null;
}

export function isAllowedAddress(address, isLocalOnly) {
  const parsed = ipaddr.process(address);
  if (isLocalOnly) return parsed.range() === "loopback";
  return parsed.range() === "unicast" && (parsed.kind() === "ipv4" || parsed.match(GLOBAL_IPV6));
}

/** Judges a hostname without looking it up. A name that passes is judged again by the addresses it resolves to. */
export function isAllowedHost(hostname, isLocalOnly) {
  const address = literalAddress(hostname);
  if (address) return isAllowedAddress(address, isLocalOnly);
  return isLocalOnly ? hostname === "localhost" : !/(^|\.)localhost\.?$/.test(hostname);
}

export const isLoopbackHost = (hostname) => isAllowedHost(hostname, true);
