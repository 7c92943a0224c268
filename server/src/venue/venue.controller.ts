import { Controller, Get } from '@nestjs/common';
import { ApiHeader, ApiResponse } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CachedResponse } from '../http/cached-response.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type VenueResponse,
  venueSchema,
  type VenueStatusResponse,
  venueStatusSchema,
} from './venue.dto.js';
import { VenueService } from './venue.service.js';

@Controller('venue')
export class VenueController {
  constructor(private readonly venue: VenueService) {}

  @Get()
  @Access('public')
  @ApiHeader({ name: 'if-none-match', required: false })
  @CachedResponse({ versionField: 'version', ignoresQuery: true })
  @RespondsWith(venueSchema)
  @ApiResponse({ status: 304, description: 'If-None-Match names the current version' })
  getVenue(): Promise<VenueResponse> {
    return this.venue.getVenue();
  }

  @Get('status')
  @Access('public')
  @CachedResponse({ ignoresQuery: true })
  @RespondsWith(venueStatusSchema)
  getStatus(): Promise<VenueStatusResponse> {
    return this.venue.getStatus();
  }
}
