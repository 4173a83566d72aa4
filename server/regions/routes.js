export default async function regions() {}
