// Starts the development server and Metro, and stops both when either exits or on Ctrl-C.
// PORT sets the API's port and METRO_PORT sets Metro's.
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expo-environment.mjs';

const apiPort = process.env.PORT ?? '4000';
const metroPort = process.env.METRO_PORT ?? '8081';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

console.log(`Browser preview:  http://localhost:${metroPort}`);
console.log(`API server:       http://localhost:${apiPort}\n`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server', env: { PORT: apiPort } },
    {
      name: 'metro',
      command: `expo start dev --dev-client --port ${metroPort}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
  ],
  // Raw output leaves Metro its terminal, which it needs to show the QR code for a phone.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
