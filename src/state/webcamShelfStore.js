export async function loadWebcamShelf() {}
