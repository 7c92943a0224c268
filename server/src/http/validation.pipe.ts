import { StandardSchemaValidationPipe } from '@nestjs/common';
import { InvalidRequestProblem } from './problem.js';

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    transform: true,
    exceptionFactory: ([issue]) => {
      const field = issue?.path?.map(String).join('.') || 'request';
      // Staff read this beside an input, and zod says "expected int, received number".
      const isIntegerExpected = issue && 'expected' in issue && issue.expected === 'int';
      const message = isIntegerExpected ? 'must be a whole number' : issue?.message;
      return new InvalidRequestProblem(`${field}: ${message}`);
    },
  });
}
