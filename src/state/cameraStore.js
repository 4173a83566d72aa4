export async function loadCamera() {}
