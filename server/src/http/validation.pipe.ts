import { StandardSchemaValidationPipe } from '@nestjs/common';
import { InvalidRequestProblem } from './problem.js';

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    transform: true,
    exceptionFactory: ([issue]) => {
      const field = issue?.path?.map(String).join('.') || 'request';
      return new InvalidRequestProblem(`${field}: ${issue?.message}`);
    },
  });
}
