import { resolve } from 'node:path';

/** The command's one argument, resolved against the directory in which npm was started. */
export function getFileArgument(scriptName: string): string {
  const [filePath, ...otherArguments] = process.argv.slice(2);
  if (!filePath || otherArguments.length > 0) {
    throw new Error(`Usage: npm run ${scriptName} -- <file>`);
  }
  return resolve(process.env.INIT_CWD ?? '.', filePath);
}
