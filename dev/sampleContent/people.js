export default async function loadPeople() {}
