import { refuseAbove } from "../../utils/files/refusal";

export async function readFileBytes({ uri, size }, limitMb) {
  refuseAbove(limitMb, size);
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
