import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { from, lastValueFrom, type Observable } from 'rxjs';
import type { AuthenticatedRequest } from '../auth/current-user.decorator.js';
import { poiIdSchema } from '../common/schemas.js';
import { AuditService } from './audit.service.js';
import { describeRoute } from './describe-change.js';
import { IS_AUDIT_SKIPPED } from './skip-audit.decorator.js';

const READ_METHODS = ['GET', 'HEAD'];

@Injectable()
export class AuditInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly audit: AuditService,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    if (READ_METHODS.includes(request.method)) return next.handle();
    const route = request.routeOptions.url;
    if (
      !request.user ||
      !route?.startsWith('/staff/') ||
      this.reflector.get(IS_AUDIT_SKIPPED, context.getHandler())
    ) {
      return next.handle();
    }

    // Validation runs later. poiIdSchema accepts UUIDs too.
    const [firstParameter] = Object.values(request.params ?? {});
    const change = {
      ...describeRoute(request.method, route),
      actorEmail: request.user.email,
      recordId: poiIdSchema.safeParse(firstParameter).data ?? null,
    };
    return from(this.audit.recordChange(change, request.body, () => lastValueFrom(next.handle())));
  }
}
