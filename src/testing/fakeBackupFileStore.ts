// TO BE WRITTEN
export function createFakeBackupFileStore() {
  return {};
}
