import { describe, expect, it, vi } from 'vitest';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { guestApi } from '../support/api.js';
import { app, clock } from '../support/test-server.js';

describe('health checks', () => {
  it('answers liveness with 204 and the Server-Time header', async () => {
    const response = await guestApi.get('/health/live').expect(204);

    expect(Number(response.headers['server-time'])).toBe(clock.getTime().getTime());
  });

  it('answers readiness with 503 only while the database query fails', async () => {
    vi.spyOn(app.get(ConnectionPool), 'query').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect((await guestApi.get('/health/ready')).status).toBe(503);
    expect((await guestApi.get('/health/ready')).status).toBe(200);
  });
});
