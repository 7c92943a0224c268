import { createQueuedRequest, createServiceRequest } from '../../../test/factories/requests';
import { requestFormSchema } from '../requestForm';
import { getSendOrder, mergeRequests } from '../requests';

describe('requestFormSchema', () => {
  // server/test/requests/create-request.test.ts has the same cases.
  it.each([
    ['9 letters', 'a'.repeat(9), false],
    ['10 letters', 'a'.repeat(10), true],
    ['9 letters between spaces', `  ${'a'.repeat(9)}  `, false],
    ['9 emoji', '🐎'.repeat(9), false],
    ['500 emoji', '🐎'.repeat(500), true],
    ['501 letters', 'a'.repeat(501), false],
    ['499 letters around one CRLF', `a\r\n${'a'.repeat(498)}`, true],
  ])('counts a description of %s in code points', (_name, description, isValid) => {
    const values = { category: 'spill', locationText: '', photoUri: null, description };

    expect(requestFormSchema.safeParse(values).success).toBe(isValid);
  });
});

describe('mergeRequests', () => {
  it('lists a request once when it is both queued and sent', () => {
    const entries = mergeRequests([createQueuedRequest()], [createServiceRequest()]);

    expect(entries.map(({ status }) => status)).toEqual(['open']);
  });
});

describe('getSendOrder', () => {
  it('orders safety first, then oldest first, and omits refused requests', () => {
    const { input } = createQueuedRequest();
    const queue = [
      createQueuedRequest({ queuedAtMs: 1, refusalReason: 'Refused' }),
      createQueuedRequest({ queuedAtMs: 2 }),
      createQueuedRequest({ queuedAtMs: 3 }),
      createQueuedRequest({ queuedAtMs: 4, input: { ...input, category: 'safety' } }),
    ];

    expect(getSendOrder(queue).map(({ queuedAtMs }) => queuedAtMs)).toEqual([4, 2, 3]);
  });
});
