import { Module } from '@nestjs/common';
import { CarPinsController } from './car-pins.controller.js';
import { CarPinsRepository } from './car-pins.repository.js';
import { CarPinsService } from './car-pins.service.js';

@Module({ controllers: [CarPinsController], providers: [CarPinsRepository, CarPinsService] })
export class CarPinsModule {}
