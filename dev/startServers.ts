// Serves the phone app and the browser preview. Only the phone's server gets the terminal, so that
// it can draw its QR code and read key commands.

import { concurrently } from 'concurrently';

const { result } = concurrently(
  [
    { name: 'browser preview', command: 'expo start --port 8082 dev' },
    { name: 'phone', command: 'expo start --port 8081', raw: true },
  ],
  { prefix: 'name', killOthersOn: ['success', 'failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
