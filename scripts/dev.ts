import { spawn } from 'node:child_process';
import { startServerProcess } from './serverProcess';

const EXPO_PORT = '8081';

/** Starts the server, then Expo, which keeps the terminal. When either ends, so does the other. */
async function startDevelopment(): Promise<void> {
  const { child: server } = await startServerProcess('dev/main.ts');
  console.log(`\nApp         http://localhost:${EXPO_PORT} (on a phone, scan the code below)\n`);

  const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', EXPO_PORT];
  const expo = spawn(process.execPath, expoArguments, { stdio: 'inherit' });

  function stopBoth(): void {
    server.kill();
    expo.kill();
  }
  server.once('exit', stopBoth);
  expo.once('exit', stopBoth);
  process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
