import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable identifier of the cause'),
    detail: z.string().describe('For status 409, 429 and 503, a sentence for the visitor'),
  })
  .meta({ id: 'Problem' });

/** An error response in RFC 9457 form. */
export class ProblemException extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(detail);
  }

  toProblem(): z.infer<typeof problemSchema> {
    const title = STATUS_CODES[this.status] ?? 'Error';
    return { title, status: this.status, code: this.code, detail: this.message };
  }
}

/** The app shows `detail` unchanged, so it is written for the visitor. */
export class ConflictProblem extends ProblemException {
  constructor(code: string, detail: string) {
    super(409, code, detail);
  }
}

export class NotFoundProblem extends ProblemException {
  constructor(resourceName: string) {
    super(404, 'not_found', `${resourceName} not found.`);
  }
}

export class InvalidRequestProblem extends ProblemException {
  constructor(detail: string) {
    super(400, 'invalid_request', detail);
  }
}

export class ServerBusyProblem extends ProblemException {
  constructor() {
    super(503, 'server_busy', 'Homestretch is very busy. Try again in a moment.', 2);
  }
}
