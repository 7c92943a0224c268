import { describe, expect, it } from 'vitest';
import { parseEnvironment } from '../../src/config/environment.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/homestretch',
  PUBLIC_URL: 'https://api.example.com',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'tickets@example.com',
};

describe('parseEnvironment', () => {
  it('names every missing variable in one error', () => {
    expect(() => parseEnvironment({})).toThrow(/DATABASE_URL: required.*AUTH_SECRET: required/);
  });

  it('treats an empty value as unset', () => {
    const variables = { ...REQUIRED_VARIABLES, JOB_CONCURRENCY: '', PAYMENT_GATEWAY_URL: '' };

    const environment = parseEnvironment(variables);

    expect(environment.JOB_CONCURRENCY).toBe(8);
    expect(environment.PAYMENT_GATEWAY_URL).toBeUndefined();
  });

  it('removes the trailing slash of a base URL', () => {
    const variables = { ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://api.example.com/' };

    expect(parseEnvironment(variables).PUBLIC_URL).toBe('https://api.example.com');
  });

  it('requires the gateway key with the gateway URL', () => {
    const variables = { ...REQUIRED_VARIABLES, PAYMENT_GATEWAY_URL: 'https://pay.example.com' };

    expect(() => parseEnvironment(variables)).toThrow(/PAYMENT_GATEWAY_API_KEY/);
  });
});
