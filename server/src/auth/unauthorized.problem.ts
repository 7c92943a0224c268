import { ProblemException } from '../http/problem.js';

export class UnauthorizedProblem extends ProblemException {
  constructor() {
    super(401, 'unauthorized', 'The bearer token is missing, unknown or expired.');
  }
}
