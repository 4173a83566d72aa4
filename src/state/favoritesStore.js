export async function loadFavorites() {}
