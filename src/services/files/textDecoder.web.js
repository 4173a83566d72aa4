/** A browser's TextDecoder reads every encoding. */
export async function completeTextDecoder() {}
