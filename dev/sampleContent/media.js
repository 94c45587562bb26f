export default async function loadMedia() {}
