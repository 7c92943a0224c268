const STORAGE_KEY = 'homestretch.back-office.token';

export function getSessionToken(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}

export function saveSessionToken(token: string): void {
  localStorage.setItem(STORAGE_KEY, token);
}

export function deleteSessionToken(): void {
  localStorage.removeItem(STORAGE_KEY);
}
