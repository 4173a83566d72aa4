export async function loadQuota() {}
