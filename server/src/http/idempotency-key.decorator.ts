import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { idSchema } from '../common/schemas.js';
import { InvalidRequestProblem } from './problem.js';

function readIdempotencyKey(_data: unknown, context: ExecutionContext): string {
  const { headers } = context.switchToHttp().getRequest<FastifyRequest>();
  const result = idSchema.safeParse(headers['idempotency-key']);
  if (!result.success) throw new InvalidRequestProblem('Idempotency-Key header must be a UUID');
  return result.data;
}

const documentHeader: ParameterDecorator = (target, methodName) => {
  const descriptor = methodName && Object.getOwnPropertyDescriptor(target, methodName);
  if (!descriptor) return;
  ApiHeader({
    name: 'Idempotency-Key',
    required: true,
    description: 'A UUID. Repeating it returns the first result and creates nothing.',
  })(target, methodName, descriptor);
};

export const IdempotencyKey = createParamDecorator(readIdempotencyKey, [documentHeader]);
