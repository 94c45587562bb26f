export default async function loadSaved() {}
