export default async function loadAccount() {}
