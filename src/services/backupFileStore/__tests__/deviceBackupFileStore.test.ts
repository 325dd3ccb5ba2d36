import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceBackupFileStore } from '../deviceBackupFileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const store = createDeviceBackupFileStore();

async function shareFile(fileName: string) {
  await store.shareFile(fileName, '{"version":1}');
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

describe('deviceBackupFileStore', () => {
  it('shares a file with the given name and text', async () => {
    const file = await shareFile('first.json');

    expect(file.name).toBe('first.json');
    expect(await file.text()).toBe('{"version":1}');
  });

  it('keeps only the last shared file', async () => {
    const firstFile = await shareFile('first.json');

    await shareFile('second.json');

    expect(firstFile.exists).toBe(false);
  });

  it('removes the shared file when cleared', async () => {
    const file = await shareFile('first.json');

    await store.clear();

    expect(file.exists).toBe(false);
  });

  it("returns a picked file's size and text", async () => {
    const file = new File(Paths.cache, 'picked.json');
    file.write('{}');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });

    const pickedFile = await store.pickFile();

    expect(pickedFile.byteCount).toBe(2);
    expect(await pickedFile.readText()).toBe('{}');
  });

  it('returns undefined when the picker is cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

    expect(await store.pickFile()).toBeUndefined();
  });
});
