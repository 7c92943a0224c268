import {
  applyDecorators,
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  Param,
  Post,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { type VerifyCodeRequest, verifyCodeRequestSchema } from '../auth/auth.dto.js';
import { idSchema } from '../common/schemas.js';
import { IpRateLimit } from '../http/ip-rate-limit.js';
import { TransferPageService } from './transfer-page.service.js';

function RespondsWithPage(): MethodDecorator {
  return applyDecorators(
    HttpCode(200),
    Header('Content-Type', 'text/html; charset=utf-8'),
    Header('X-Robots-Tag', 'noindex'),
    Header(
      'Content-Security-Policy',
      "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
    ),
  );
}

@Controller('accept')
@ApiExcludeController()
export class TransferPageController {
  constructor(private readonly pages: TransferPageService) {}

  @Get(':id')
  @Access('public')
  @RespondsWithPage()
  getPage(@Param('id', { schema: idSchema }) transferId: string): Promise<string> {
    return this.pages.getPage(transferId);
  }

  @Post(':id/code')
  @Access('public')
  @IpRateLimit()
  @RespondsWithPage()
  requestCode(@Param('id', { schema: idSchema }) transferId: string): Promise<string> {
    return this.pages.requestCode(transferId);
  }

  @Post(':id')
  @Access('public')
  @IpRateLimit()
  @RespondsWithPage()
  submitCode(
    @Param('id', { schema: idSchema }) transferId: string,
    @Body({ schema: verifyCodeRequestSchema }) body: VerifyCodeRequest,
  ): Promise<string> {
    return this.pages.submitCode(transferId, body);
  }
}
