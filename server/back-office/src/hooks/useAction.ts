import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useNotify } from 'react-admin';

/** Runs a change, refreshes what is on screen, and shows `successMessage` or the server's refusal. */
export function useAction<Result, Variables = void>(
  runAction: (variables: Variables) => Promise<Result>,
  successMessage?: string,
): UseMutationResult<Result, Error, Variables> {
  const notify = useNotify();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: runAction,
    onSuccess: async () => {
      await queryClient.invalidateQueries();
      if (successMessage) notify(successMessage, { type: 'success' });
    },
    onError: (error) => {
      notify(error.message, { type: 'error' });
      void queryClient.invalidateQueries();
    },
  });
}
