import { eq } from 'drizzle-orm';
import { addMilliseconds, MINUTE_MS } from '../../src/common/time.js';
import { getOnlyRow } from '../../src/database/database.js';
import {
  type NewServiceRequest,
  requestReplies,
  serviceRequests,
} from '../../src/requests/requests.table.js';
import { users } from '../../src/users/users.table.js';
import { TICKET_HOLDER_EMAIL } from '../test-logins.js';
import { createSeedId, type SeedContext } from './seed-context.js';

interface SampleRequest extends Pick<
  NewServiceRequest,
  'category' | 'description' | 'locationText' | 'status'
> {
  ageMinutes: number;
  reply?: string;
}

const REPLY_DELAY_MS = 4 * MINUTE_MS;
const RESOLUTION_DELAY_MS = 11 * MINUTE_MS;

const SAMPLE_REQUESTS: SampleRequest[] = [
  {
    category: 'lost_item',
    description: 'I left a pair of binoculars in a green case on the counter after the first race.',
    locationText: 'Near Paddock Grill, Level 1',
    status: 'in_progress',
    ageMinutes: 25,
    reply: 'Thanks, Dana. We are checking with the stand now and will let you know here.',
  },
  {
    category: 'spill',
    description: 'A drink was spilled on the steps beside our row, and they are slippery.',
    locationText: 'Section 114, Row A',
    status: 'resolved',
    ageMinutes: 95,
    reply: 'A cleaner is on the way. Thank you for telling us.',
  },
  {
    category: 'cleanliness',
    description: 'The bins at the top of the stairs are overflowing.',
    locationText: 'Section 114',
    status: 'open',
    ageMinutes: 6,
  },
];

export async function seedRequests({ database, now }: SeedContext): Promise<void> {
  const visitor = getOnlyRow(
    await database.select().from(users).where(eq(users.email, TICKET_HOLDER_EMAIL)),
  );
  for (const { ageMinutes, reply, ...sample } of SAMPLE_REQUESTS) {
    const idempotencyKey = createSeedId(`request:${sample.category}`);
    const createdAt = addMilliseconds(now, -ageMinutes * MINUTE_MS);
    const repliedAt = addMilliseconds(createdAt, REPLY_DELAY_MS);
    const resolvedAt = addMilliseconds(createdAt, RESOLUTION_DELAY_MS);
    const [request] = await database
      .insert(serviceRequests)
      .values({
        ...sample,
        userId: visitor.id,
        idempotencyKey,
        createdAt,
        startedAt: reply ? repliedAt : null,
        resolvedAt: sample.status === 'resolved' ? resolvedAt : null,
      })
      .onConflictDoNothing()
      .returning();
    if (!request || !reply) continue;
    await database
      .insert(requestReplies)
      .values({ requestId: request.id, idempotencyKey, text: reply, createdAt: repliedAt });
  }
}
