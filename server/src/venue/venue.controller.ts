import { Controller, Get, Header, Headers, Res } from '@nestjs/common';
import { ApiHeader, ApiResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Access } from '../auth/access.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { venueSchema, type VenueStatusResponse, venueStatusSchema } from './venue.dto.js';
import { VenueService } from './venue.service.js';

@Controller('venue')
export class VenueController {
  constructor(private readonly venue: VenueService) {}

  @Get()
  @Access('public')
  @ApiHeader({ name: 'if-none-match', required: false })
  @ApiResponse({ status: 200, standardSchema: venueSchema })
  @ApiResponse({ status: 304, description: 'If-None-Match names the current version' })
  async getVenue(
    @Headers() headers: Partial<Record<string, string>>,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const { version, json, gzippedJson } = await this.venue.getSerializedVenue();
    reply.headers({
      'Cache-Control': 'public, no-cache',
      ETag: `W/"${version}"`,
      Vary: 'Accept-Encoding',
    });
    if (headers['if-none-match']?.includes(`"${version}"`)) return reply.status(304).send();

    reply.type('application/json; charset=utf-8');
    return headers['accept-encoding']?.includes('gzip')
      ? reply.header('Content-Encoding', 'gzip').send(gzippedJson)
      : reply.send(json);
  }

  @Get('status')
  @Access('public')
  @Header('Cache-Control', 'public, max-age=0, s-maxage=5')
  @RespondsWith(venueStatusSchema)
  getStatus(): Promise<VenueStatusResponse> {
    return this.venue.getStatus();
  }
}
