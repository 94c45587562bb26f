export default async function loadMagazine() {}
