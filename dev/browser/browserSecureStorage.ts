import type { SecureStorage } from '@/adapters/secureStorage';

/** A browser has no keychain, so the preview keeps secrets unencrypted under a prefix. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};
