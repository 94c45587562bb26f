export default async function loadNotifications() {}
