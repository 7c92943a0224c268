import type { Schemas } from './api';

export type RequestCategory = Schemas['RequestCategory'];
export type ServiceRequest = Schemas['ServiceRequest'];
export type ServiceRequestInput = Schemas['ServiceRequestInput'];
export type ServiceRequestPage = Schemas['ServiceRequestPage'];

/** A request that the server has not confirmed yet. */
export interface QueuedRequest {
  idempotencyKey: string;
  input: ServiceRequestInput;
  /** The name of a file in PhotoFiles. */
  photoName: string | null;
  queuedAtMs: number;
  /** A sentence for the visitor. While it is set, the request is not retried. */
  refusalReason: string | null;
}
