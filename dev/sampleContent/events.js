export default async function loadEvents() {}
