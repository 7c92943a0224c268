import { z } from 'zod/v3';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .email('Enter an email address, like name@example.com.');

const MAX_UNBROKEN_EMAIL_LENGTH = 20;
const ZERO_WIDTH_SPACE = '\u200b';

/** For display only. A long address can then wrap before its @ or a separator in its local part. */
export function formatEmail(email: string): string {
  if (email.length <= MAX_UNBROKEN_EMAIL_LENGTH) return email;
  return email.replace(/[._+](?=.+@)|@/g, `${ZERO_WIDTH_SPACE}$&`);
}
