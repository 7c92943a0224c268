import { networkInterfaces } from 'node:os';
import { runCommand } from '../src/commands/run-command.js';
import { createDatabaseIfAbsent, DATABASE_URL } from './local-database.js';
import { type DevServer, startDevServer } from './start-dev-server.js';
import { TEST_LOGINS } from './test-logins.js';

/** The address that a phone on the same network reaches this machine at. */
function findNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

function printSummary({ apiUrl, mailUrl }: DevServer): void {
  console.log(`
API         ${apiUrl}
API docs    ${apiUrl}/docs
Back office ${apiUrl}/back-office/
Mail inbox  ${mailUrl}

Test logins (each code appears here and in the mail inbox):`);
  for (const { email, purpose, staffRoles = [] } of TEST_LOGINS) {
    console.log(`  ${email.padEnd(22)}${[purpose, ...staffRoles].join(': ')}`);
  }
}

await runCommand(async () => {
  await createDatabaseIfAbsent();
  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    publicHost: process.env.DEV_HOST ?? findNetworkAddress(),
    apiPort: 3000,
    httpPort: 3001,
    mailWebPort: 1080,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });
  printSummary(server);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().finally(() => process.exit()));
  }
  // The repository's `npm run dev` starts Expo on this message.
  process.send?.('ready');
});
