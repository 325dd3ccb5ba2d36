import { ApiError } from '@/services/api/api';
import { createRecordsStore } from '@/stores/records/recordsStore';

export const TEST_EMAIL = 'ana@example.com';
/** The only code that the fake accepts. */
export const TEST_CODE = '012345';

const TEST_TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

/** An `Api` of Jest mocks. A test injects a failure with `mockRejectedValueOnce(new ApiError(…))`. */
export function createFakeApi(tokenStore) {
  return {
    requestCode: jest.fn(async (_email) => {}),
    verifyCode: jest.fn(async (_email, code) => {
      if (code !== TEST_CODE) throw new ApiError('invalid_code');
      tokenStore.set(TEST_TOKENS);
    }),
    signOut: jest.fn(() => tokenStore.clear()),
    deleteAccount: jest.fn(async () => {
      if (!tokenStore.get()) throw new ApiError('unauthorized');
      await tokenStore.clear();
    }),
    getMediaManifest: jest.fn(async () => []),
    getMediaRequest: jest.fn((key) => ({ url: `https://api.test/media/${key}`, headers: {} })),
  };
}

/** Stores the account and its tokens. Call it before the runtime is created. */
export function signInTestAccount(services) {
  services.tokenStore.set(TEST_TOKENS);
  createRecordsStore(services.recordStore).save({ account: { email: TEST_EMAIL } });
}
