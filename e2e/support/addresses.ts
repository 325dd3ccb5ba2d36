/** Set `E2E_USE_DEV=1` to test a running `npm run dev` instead of a new export and server. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV === '1';

export const API_PORT = USES_DEV_SERVERS ? 4000 : 4100;
export const PREVIEW_PORT = USES_DEV_SERVERS ? 8081 : 8181;
