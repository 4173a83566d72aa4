// Tells a silent camera from our own lost connection, by whether the hosts of other live cameras still answer.
const WITNESSES = 4;
const GRACE_MS = 300;
// With no other host to ask, these errors are more likely ours than the camera's.
const OWN_FAULTS = new Set(["ENOTFOUND", "EAI_AGAIN", "ENETUNREACH", "ENETDOWN", "EMFILE"]);
// A refusal or a garbled answer came from the other side, so our connection works.
const ANSWERS = /^(ECONNREFUSED|ECONNRESET|UND_ERR_SOCKET|HPE_|ERR_(TLS|SSL)_)/;

/** Returns `isOurFault(camera, error)`, for a camera that has just failed to connect. */
export function createConnectionJudge({ client, getCameras, wait, priority }) {
  let roll = null;

  // Resolves to the hosts asked. Those heard from last are the likeliest to answer.
  async function callRoll() {
    const byHost = new Map();
    for (const camera of getCameras()) {
      if (!camera.host || !camera.check?.isLive || camera.check.holdUntil > Date.now()) continue;
      if (!(byHost.get(camera.host)?.check.checkedAt > camera.check.checkedAt)) byHost.set(camera.host, camera);
    }
    const witnesses = [...byHost.values()].sort((a, b) => b.check.checkedAt - a.check.checkedAt).slice(0, WITNESSES);
    const options = { priority, method: "HEAD" };
    await Promise.any(witnesses.map(({ record }) => client.get(record.url, options))).catch(() => {});
    return witnesses.map((witness) => witness.host);
  }

  return async function isOurFault(camera, error) {
    if (ANSWERS.test(error.code)) return false;
    const failedAt = performance.now();
    const hasHeard = () => client.answeredAt() >= failedAt;
    await wait(GRACE_MS);
    if (hasHeard()) return false;
    const asked = await (roll ??= callRoll().finally(() => (roll = null)));
    if (hasHeard()) return false;
    return asked.some((host) => host !== camera.host) || OWN_FAULTS.has(error.code);
  };
}
