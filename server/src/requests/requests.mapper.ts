import { formatVenueTime } from '../common/venue-time.js';
import type { ServiceRequestResponse, StaffRequestResponse } from './requests.dto.js';
import type { RequestDetails } from './requests.repository.js';

export function toRequestResponse(
  { request, replies }: RequestDetails,
  timeZone: string,
): ServiceRequestResponse {
  return {
    id: request.id,
    idempotencyKey: request.idempotencyKey,
    category: request.category,
    status: request.status,
    description: request.description,
    locationText: request.locationText,
    lat: request.lat,
    lng: request.lng,
    photoUrl: request.photoId && `/requests/${request.id}/photo`,
    replies: replies.map(({ text, createdAt }) => ({
      text,
      at: formatVenueTime(createdAt, timeZone),
    })),
    createdAt: formatVenueTime(request.createdAt, timeZone),
    startedAt: request.startedAt && formatVenueTime(request.startedAt, timeZone),
    resolvedAt: request.resolvedAt && formatVenueTime(request.resolvedAt, timeZone),
  };
}

export function toStaffRequestResponse(
  details: RequestDetails,
  timeZone: string,
): StaffRequestResponse {
  const response = toRequestResponse(details, timeZone);
  return {
    ...response,
    photoUrl: response.photoUrl && `/staff${response.photoUrl}`,
    visitorName: details.visitor.displayName,
    visitorEmail: details.visitor.email,
  };
}
