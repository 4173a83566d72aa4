export default async function webcams() {}
