/** Set `E2E_USE_DEV=1` to test a running `npm run dev` instead of a new export and server. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV === '1';

/** Set `E2E_PORT_OFFSET` to run the tests of two checkouts at the same time. */
const PORT_OFFSET = Number(process.env.E2E_PORT_OFFSET ?? 0);

export const API_PORT = USES_DEV_SERVERS ? 4000 : 4100 + PORT_OFFSET;
export const PREVIEW_PORT = USES_DEV_SERVERS ? 8081 : 8181 + PORT_OFFSET;

export interface BuildPorts {
  apiPort: number;
  previewPort: number;
}

/** Another checkout, with its packages and its preview build, that the benchmark compares with. */
export const REFERENCE_DIRECTORY = process.env.BENCHMARK_REFERENCE_DIRECTORY;
export const REFERENCE_PORTS: BuildPorts = {
  apiPort: API_PORT + 100,
  previewPort: PREVIEW_PORT + 100,
};
