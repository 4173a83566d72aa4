export default async function panoramas() {}
