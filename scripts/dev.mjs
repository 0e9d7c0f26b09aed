// Starts the API, the app and the console. When one exits, or on Ctrl-C, all three stop.
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const ALL_INTERFACES = '0.0.0.0';
const API_HOST = process.env.HOST ?? ALL_INTERFACES;
const API_PORT = process.env.PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const CONSOLE_PORT = process.env.CONSOLE_PORT ?? '5173';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

const lanAddress = findLanAddress();
const summary = `
  App in a browser   http://localhost:${APP_PORT}
  App on a phone     exp://${lanAddress}:${APP_PORT} (Expo Go, same network)
  Staff console      http://localhost:${CONSOLE_PORT}
  API                http://localhost:${API_PORT}

  Student login      student@kasauti.example, or any e-mail address or mobile number
  Staff logins       expert@, reviewer@, editor@, finance@ and admin@kasauti.example
  Sign-in codes appear in this log.
`;

// Fails with one line when PostgreSQL is unreachable, before the other processes fill the terminal.
const preparation = spawnSync('poetry', ['-C', 'backend', 'run', 'python', '-m', 'dev.databases'], {
  stdio: 'inherit',
});
if (preparation.error)
  console.error('Cannot run `poetry`: install it, then run `poetry -C backend install`.');
if (preparation.status !== 0) process.exit(1);

const { commands, result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run --silent dev:server',
      env: {
        HOST: API_HOST,
        PORT: API_PORT,
        // The fake checkout page's links use this address, so the API must listen on it.
        API_URL: `http://${API_HOST === ALL_INTERFACES ? lanAddress : API_HOST}:${API_PORT}`,
      },
    },
    {
      name: 'app',
      command: `npm start --silent --workspace @kasauti/app-dev -- --port ${APP_PORT}`,
      env: { EXPO_PUBLIC_API_PORT: API_PORT, EXPO_OFFLINE: '1' },
    },
    {
      name: 'console',
      command: `npm run --silent dev --workspace @kasauti/console -- --port ${CONSOLE_PORT} --strictPort --logLevel warn`,
      env: { API_URL: `http://127.0.0.1:${API_PORT}` },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['blue', 'green', 'magenta'] },
);

commands[0].stdout.subscribe((output) => {
  if (output.includes('API ready')) console.log(summary);
});
result.catch(() => {
  process.exitCode = 1;
});
