export default async function loadSearch() {}
