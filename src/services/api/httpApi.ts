import type { TokenStore } from '@/services/tokenStore/tokenStore';

import type { Api } from './api';

export function createHttpApi(baseUrl: string | undefined, tokenStore: TokenStore): Api {
  return { baseUrl, tokenStore } as unknown as Api; // TO BE WRITTEN
}
