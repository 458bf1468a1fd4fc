export default async function stopFake() {
  await globalThis.fakeServer.stop();
}
