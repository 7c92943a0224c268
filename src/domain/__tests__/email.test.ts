import { formatEmail } from '../email';

describe('formatEmail', () => {
  it('returns a short address unchanged', () => {
    expect(formatEmail('sam.lee@example.com')).toBe('sam.lee@example.com');
  });

  it('adds break opportunities to the local part of a long address', () => {
    expect(formatEmail('alexandria.montgomery+derby@example.com').split('\u200b')).toEqual([
      'alexandria',
      '.montgomery',
      '+derby',
      '@example.com',
    ]);
  });
});
