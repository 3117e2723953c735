// Runs the server, restarting on changes, and Metro, both reachable from a phone on the local network.
import concurrently from 'concurrently';
import { EXPO_ENV, main, ROOT } from './run';

main(async () => {
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'tsx watch --clear-screen=false backend/src/cli.ts',
        env: { HOST: process.env.HOST ?? '0.0.0.0' },
      },
      { name: 'metro', command: 'expo start --dev-client --lan', cwd: `${ROOT}/frontend`, env: EXPO_ENV, raw: true },
    ],
    { cwd: ROOT, killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => (process.exitCode = 1));
});
