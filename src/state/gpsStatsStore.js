export async function loadGpsStats() {}
