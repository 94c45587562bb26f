export default async function loadSafety() {}
