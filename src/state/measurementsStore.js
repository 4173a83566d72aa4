export async function loadMeasurements() {}
