import { getRandomValues } from 'expo-crypto';
import { z } from 'zod/v3';

import { readSecureValue } from '@/services/secureStore/readSecureValue';
import type { SecureStore } from '@/services/secureStore/secureStore';

import { isApiError } from './api';

const STORAGE_KEY = 'idempotencyKey';
const KEY_BYTE_COUNT = 16;

function generateKey(): string {
  const bytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * Keeps one key, across restarts too, until the server has accepted or refused a code. A retry
 * after a lost response then has the outcome of the first attempt.
 */
export async function sendWithIdempotencyKey<Body>(
  secureStore: SecureStore,
  sendRequest: (idempotencyKey: string) => Promise<Body>,
): Promise<Body> {
  function replaceKey(): string {
    const key = generateKey();
    secureStore.set(STORAGE_KEY, JSON.stringify(key));
    return key;
  }

  const idempotencyKey = readSecureValue(secureStore, STORAGE_KEY, z.string()) ?? replaceKey();
  try {
    const body = await sendRequest(idempotencyKey);
    replaceKey();
    return body;
  } catch (error) {
    if (isApiError(error, 'invalid_code')) replaceKey();
    throw error;
  }
}
