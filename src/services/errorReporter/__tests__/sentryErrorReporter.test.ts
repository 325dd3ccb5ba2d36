import { createSentryErrorReporter } from '../sentryErrorReporter';

const DSN = 'https://public@sentry.invalid/1';

// The real SDK runs; only the fetch function under its transport is replaced.
const fetchMock = jest.fn();
global.fetch = fetchMock;

/** Reports `error` and returns the request bodies that reached the transport. */
async function reportAndListBodies(error: unknown, dsn = DSN) {
  createSentryErrorReporter(dsn).reportError(error);
  await jest.advanceTimersByTimeAsync(1000);
  return fetchMock.mock.calls.map(([, { body }]) => body);
}

beforeAll(() => {
  jest.useFakeTimers();
  // In development the SDK symbolicates each stack through Metro.
  global.__DEV__ = false;
  // On any engine but Hermes, the SDK replaces the global Promise.
  global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
});

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

describe('sentryErrorReporter', () => {
  it('sends nothing without a DSN', async () => {
    await reportAndListBodies(new Error('render failed'), '');

    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('sends an error that contains an e-mail address without it', async () => {
    const bodies = await reportAndListBodies(new Error('no account for Ana.B+gym@example.com'));

    expect(bodies).toEqual([expect.stringContaining('no account for [redacted]')]);
    expect(bodies[0]).not.toMatch(/Ana\.B|example\.com/);
  });

  it('removes a URL-encoded address from the cause of an error', async () => {
    const cause = new Error('GET /mail?to=ana%40example.com failed');

    const [body] = await reportAndListBodies(new Error('sign-in failed', { cause }));

    expect(body).toContain('GET /mail?to=[redacted] failed');
  });

  it('removes body measurements', async () => {
    const [body] = await reportAndListBodies(new Error('invalid {"heightCm":168} or 62,5 kg'));

    expect(body).toContain('invalid {\\"[redacted]} or [redacted]');
  });

  it('sends no property of a thrown request object', async () => {
    const [body] = await reportAndListBodies({ config: { data: '{"code":"zebra"}' } });

    expect(body).not.toContain('zebra');
  });

  it('drops a report when Sentry is unreachable', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));
    await reportAndListBodies(new Error('offline error'));

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });
});
