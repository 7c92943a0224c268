import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { User } from '../users/users.table.js';
import type { Session } from './auth.table.js';

export interface AuthenticatedRequest extends FastifyRequest {
  user?: User;
  session?: Session;
}

function getRequest(context: ExecutionContext): AuthenticatedRequest {
  return context.switchToHttp().getRequest<AuthenticatedRequest>();
}

export const CurrentUser = createParamDecorator((_data, context) => getRequest(context).user);

export const CurrentSession = createParamDecorator((_data, context) => getRequest(context).session);
