import { type ChildProcess, fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

interface ServerProcess<Message> {
  child: ChildProcess;
  /** The message that the script sent once it was listening. */
  message: Message;
}

/** Runs a TypeScript entry point of server/. Rejects if it exits before it is listening. */
export function startServerProcess<Message>(scriptPath: string): Promise<ServerProcess<Message>> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('The server’s packages are missing: run `npm ci --prefix server`.');
  }
  const child = fork(scriptPath, {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', '@swc-node/register/esm-register'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  return new Promise((resolve, reject) => {
    child.once('message', (message) => resolve({ child, message: message as Message }));
    child.once('exit', (code) =>
      reject(new Error(`server/${scriptPath} exited with code ${code}`)),
    );
  });
}
