// TO BE WRITTEN
export function createFakeApi(tokenStore) {
  return { getMediaManifest: jest.fn(async () => []), getMediaRequest: jest.fn() };
}
