import { File } from "expo-file-system";
import { refuseAbove } from "../../utils/files/refusal";

/** The bytes of a picked file. One above `limitMb` is refused unread. */
export async function readFileBytes({ uri }, limitMb) {
  const file = new File(uri);
  refuseAbove(limitMb, file.size);
  return file.bytes();
}
