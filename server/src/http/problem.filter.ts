import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { redactError } from '../common/redact-error.js';
import { isTransientError } from '../database/is-transient-error.js';
import { ProblemException, ServerBusyProblem } from './problem.js';

@Catch()
export class ProblemFilter implements ExceptionFilter {
  private readonly logger = new Logger(ProblemFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const exception = this.toProblemException(error);
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (exception.retryAfterSeconds) reply.header('Retry-After', exception.retryAfterSeconds);
    reply
      .status(exception.status)
      .header('Cache-Control', 'private, no-store')
      .type('application/problem+json')
      .send(exception.toProblem());
  }

  private toProblemException(error: unknown): ProblemException {
    if (error instanceof ProblemException) return error;
    if (isTransientError(error)) {
      this.logger.warn(redactError(error).message);
      return new ServerBusyProblem();
    }
    const status = getFrameworkStatus(error);
    if (error instanceof Error && status < 500) {
      const code = status === 404 ? 'not_found' : 'invalid_request';
      return new ProblemException(status, code, error.message);
    }
    this.logger.error(redactError(error));
    return new ProblemException(status, 'server_error', 'The server failed to handle the request.');
  }
}

/** Nest and Fastify raise their own errors for unknown routes and unreadable bodies. */
function getFrameworkStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  const isFastifyError = error instanceof Error && error.name === 'FastifyError';
  return isFastifyError && 'statusCode' in error ? Number(error.statusCode) : 500;
}
