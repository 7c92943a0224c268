import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import type { User } from '../users/users.table.js';
import {
  type CarPinChange,
  carPinChangeSchema,
  type CarPinStateResponse,
  carPinStateSchema,
} from './car-pins.dto.js';
import { CarPinsService } from './car-pins.service.js';

@Controller('car-pin')
export class CarPinsController {
  constructor(private readonly carPins: CarPinsService) {}

  @Get()
  @Access('visitor')
  @RespondsWith(carPinStateSchema)
  getCarPin(@CurrentUser() user: User): Promise<CarPinStateResponse> {
    return this.carPins.getState(user.id);
  }

  @Put()
  @Access('visitor')
  @RespondsWith(carPinStateSchema)
  changeCarPin(
    @CurrentUser() user: User,
    @Body({ schema: carPinChangeSchema }) body: CarPinChange,
  ): Promise<CarPinStateResponse> {
    return this.carPins.applyChange(user.id, body);
  }
}
