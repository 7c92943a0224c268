import type { AuthProvider } from 'react-admin';
import { api, getData } from '../api/api';
import { queryClient } from '../api/queryClient';
import { deleteSessionToken, getSessionToken, saveSessionToken } from '../api/sessionToken';
import type { Schemas } from '../api/types';
import { staffMemberQuery } from './useStaffMember';

async function endSession(): Promise<void> {
  // The tablet forgets the token even when the server is unreachable or has already ended it.
  if (getSessionToken()) await Promise.allSettled([api.DELETE('/auth/session')]);
  deleteSessionToken();
}

export const authProvider: AuthProvider = {
  async login(body: Schemas['VerifyCodeRequest']) {
    const { token, user } = await getData(api.POST('/auth/verify', { body }));
    saveSessionToken(token);
    if (user.staffRoles.length === 0) {
      await endSession();
      throw new Error(`${user.email} is not on the staff list. Ask an admin to add it.`);
    }
    queryClient.setQueryData(staffMemberQuery.queryKey, user);
  },

  logout: endSession,

  async checkAuth() {
    if (!getSessionToken()) throw Object.assign(new Error(), { message: false });
  },

  async checkError({ status }: { status?: number }) {
    if (status === 401) throw new Error('Your session has ended. Sign in again.');
  },

  async getPermissions() {
    if (!getSessionToken()) return [];
    return (await queryClient.ensureQueryData(staffMemberQuery)).staffRoles;
  },
};
