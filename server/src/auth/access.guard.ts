import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { addMilliseconds, HOUR_MS } from '../common/time.js';
import { Clock } from '../config/clock.js';
import { ProblemException } from '../http/problem.js';
import { ACCESS_LEVELS, type AccessLevel } from './access.decorator.js';
import type { AuthenticatedRequest } from './current-user.decorator.js';
import type { UserSession } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { UnauthorizedProblem } from './unauthorized.problem.js';

const STAFF_ACCESS_DURATION_MS = 12 * HOUR_MS;

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const levels = this.reflector.get<AccessLevel[] | undefined>(
      ACCESS_LEVELS,
      context.getHandler(),
    );
    if (!levels) throw new ProblemException(403, 'forbidden', 'The route declares no @Access.');
    if (levels.includes('public')) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token && levels.includes('guest_or_visitor')) return true;

    const userSession = token && (await this.sessions.authenticateToken(token));
    if (!userSession) throw new UnauthorizedProblem();
    if (!levels.includes('visitor') && !levels.includes('guest_or_visitor')) {
      this.assertStaffAccess(userSession, levels);
    }
    request.user = userSession.user;
    request.session = userSession.session;
    return true;
  }

  private assertStaffAccess({ user, session }: UserSession, levels: AccessLevel[]): void {
    if (!user.staffRoles.some((role) => role === 'admin' || levels.includes(role))) {
      throw new ProblemException(403, 'forbidden', `Requires the role ${levels.join(' or ')}.`);
    }
    if (addMilliseconds(session.createdAt, STAFF_ACCESS_DURATION_MS) <= this.clock.getTime()) {
      throw new ProblemException(401, 'staff_access_expired', 'Staff access lasts 12 hours.');
    }
  }
}
