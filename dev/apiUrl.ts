const DEV_API_PORT = 3000;

/** The dev server runs on the machine that serves the app. */
export function getDevApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_API_PORT}`;
}
