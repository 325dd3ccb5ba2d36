// TO BE WRITTEN
export function createFakeMediaServices() {
  return { coachAudio: {}, mediaCache: {} };
}
