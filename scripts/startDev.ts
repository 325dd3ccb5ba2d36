import concurrently from 'concurrently';

// Expo puts the terminal in raw mode, so Ctrl-C reaches it alone, as a key. Its clean exit
// therefore stops the server. A server that fails, without DATABASE_URL for example, stops nothing.
concurrently(
  [
    { name: 'server', command: 'npm run dev --prefix server' },
    { name: 'app', command: 'expo start dev --dev-client' },
  ],
  { raw: true, killOthersOn: ['success'], successCondition: 'command-app' },
).result.catch(() => {
  process.exitCode = 1;
});
