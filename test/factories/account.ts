import type { Session, User } from '@/types/account';

export function createUser(values: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'dana@example.com',
    displayName: 'Dana Whitfield',
    staffRoles: [],
    staffStandPoiId: null,
    ...values,
  };
}

export function createSession(values: Partial<Session> = {}): Session {
  return { token: 'token-1', user: createUser(), ...values };
}
