import { createSession } from '../factories/account';
import { createEvent, createPurchase, createTicketCheckout } from '../factories/events';
import { createVenueStatus } from '../factories/venue';
import { createRaceCalendar } from '../factories/racing';
import { createServiceRequest } from '../factories/requests';
import { createVenueSettings } from '../factories/venueSettings';
import type { FixedResponses } from './FakeApi';

export function createDefaultResponses(): FixedResponses {
  return {
    'DELETE /auth/session': undefined,
    'DELETE /notifications/push-token': undefined,
    'GET /car-pin': { pin: null, changedAt: null },
    'GET /account': createSession().user,
    'GET /auth/social/providers': { items: [] },
    'GET /events': { items: [createEvent()] },
    'GET /events/{id}': createEvent(),
    'GET /health/live': undefined,
    'GET /notifications': { items: [] },
    'GET /requests': { items: [], nextCursor: null },
    'GET /news': { items: [], nextCursor: null },
    'GET /races': { date: createRaceCalendar().currentDate, items: [] },
    'GET /races/calendar': createRaceCalendar(),
    'GET /orders': { items: [], nextCursor: null },
    'GET /tickets': { items: [] },
    'GET /transfers': { items: [] },
    'GET /tour/visits': { items: [] },
    'GET /venue/settings': createVenueSettings(),
    'GET /venue/status': createVenueStatus(),
    'POST /auth/code': { challengeId: 'challenge-1', codeLength: 6 },
    'POST /auth/verify': createSession(),
    'POST /notifications/read': undefined,
    'POST /purchases': createTicketCheckout(),
    'POST /purchases/{id}/cancel': createPurchase({ state: 'failed', failureReason: 'cancelled' }),
    'POST /purchases/{id}/confirm': createPurchase({ state: 'paid' }),
    'POST /requests': createServiceRequest(),
    'PUT /notifications/push-token': undefined,
  };
}
