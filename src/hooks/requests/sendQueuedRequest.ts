import type { AppDependencies } from '@/createAppDependencies';
import { ApiError, getErrorMessage } from '@/services/apiError';
import { ACCOUNT_QUERY_SCOPE } from '@/services/queryCache';
import { createRequest } from '@/services/requests.service';
import type { QueuedRequest, ServiceRequest } from '@/types/requests';
import { getPagedItems, type PagedData } from '../usePagedQuery';
import { REQUEST_LIST_QUERY_KEY } from './useRequests';

const MISSING_PHOTO_REASON =
  'The photo is no longer on this phone. Add it again, or send without it.';
const REFUSED_PHOTO_REASON =
  'The track couldn’t accept the photo. Choose another, or send without it.';

/** One attempt, as `accountId`, which is signed in. The request stays queued unless it is sent. */
export async function sendQueuedRequest(
  dependencies: AppDependencies,
  accountId: string,
  request: QueuedRequest,
): Promise<void> {
  const { adapters, api, stores } = dependencies;
  const { removeRequest, updateRequest } = stores.requestQueueStore.getState();
  const { idempotencyKey, photoName } = request;
  try {
    const photo = photoName ? adapters.photoFiles.createUploadPart(photoName) : undefined;
    if (photoName && !photo) {
      const changes = { photoName: null, refusalReason: MISSING_PHOTO_REASON };
      return updateRequest(accountId, idempotencyKey, changes);
    }
    // Nothing is awaited before this call, so the session cannot change to another account.
    const sentRequest = await createRequest(api, request, photo);
    cacheSentRequest(dependencies, accountId, sentRequest);
    removeRequest(accountId, idempotencyKey);
  } catch (error) {
    const refusalReason = getRefusalReason(error);
    if (!refusalReason) return;
    updateRequest(accountId, idempotencyKey, { refusalReason });
    const message = 'A request wasn’t sent. Open My requests to fix it.';
    stores.toastStore.setState({ toast: { message, tone: 'danger' } });
  }
}

/** Keeps the request on screen between leaving the queue and the next fetch of the list. */
function cacheSentRequest(
  { queryClient, stores }: AppDependencies,
  accountId: string,
  sentRequest: ServiceRequest,
): void {
  if (stores.sessionStore.getState().user?.id !== accountId) return;
  const queryKey = [ACCOUNT_QUERY_SCOPE, accountId, ...REQUEST_LIST_QUERY_KEY];
  queryClient.setQueryData<PagedData<ServiceRequest>>(queryKey, (data) => {
    if (getPagedItems(data).some(({ id }) => id === sentRequest.id)) return data;
    const [firstPage = { items: [], nextCursor: null }, ...laterPages] = data?.pages ?? [];
    return {
      pages: [{ ...firstPage, items: [sentRequest, ...firstPage.items] }, ...laterPages],
      pageParams: data?.pageParams ?? [null],
    };
  });
  void queryClient.invalidateQueries({ queryKey });
}

/** Undefined when a later attempt can succeed unchanged: no answer, a server fault, or a 401. */
function getRefusalReason(error: unknown): string | undefined {
  if (!(error instanceof ApiError) || error.status === 401) return undefined;
  // A proxy can answer 413 without problem details.
  if (error.status === 413 || error.problem?.code === 'invalid_image') return REFUSED_PHOTO_REASON;
  return error.kind === 'refused' ? getErrorMessage(error) : undefined;
}
