import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { HttpError } from 'react-admin';
import { api, getData } from '../api/api';
import type { StaffMember } from '../api/types';

export const staffMemberQuery = queryOptions({
  queryKey: ['staffMember'],
  queryFn: () =>
    getData(api.GET('/staff/me')).catch((error: unknown) => {
      // Here 403 means that every role was removed, which ends the session as 401 does.
      const hasNoRole = error instanceof HttpError && error.status === 403;
      throw hasNoRole ? new HttpError(error.message, 401) : error;
    }),
  staleTime: Infinity,
});

export function useStaffMember(): StaffMember {
  return useSuspenseQuery(staffMemberQuery).data;
}
