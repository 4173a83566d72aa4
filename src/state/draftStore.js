export async function loadDraft() {}
