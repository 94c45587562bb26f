export default function stopAcceptanceServer() {
  return globalThis.stopServerProcess();
}
