import { z } from 'zod/v3';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .email('Enter an email address, like name@example.com.');
