export default async function loadPlaces() {}
