import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { HorsesController } from './horses.controller.js';
import { HorsesRepository } from './horses.repository.js';
import { HorsesService } from './horses.service.js';
import { RaceCardImportService } from './import/race-card-import.service.js';
import { StaffRaceCardsController } from './import/staff-race-cards.controller.js';
import { RaceEditor } from './race-editor.js';
import { RacesController } from './races.controller.js';
import { RacesRepository } from './races.repository.js';
import { RacesService } from './races.service.js';
import { RemindersController } from './reminders/reminders.controller.js';
import { RemindersRepository } from './reminders/reminders.repository.js';
import { RemindersService } from './reminders/reminders.service.js';
import { StaffEntriesController } from './staff-entries.controller.js';
import { StaffEntriesService } from './staff-entries.service.js';
import { StaffHorsesController } from './staff-horses.controller.js';
import { StaffHorsesService } from './staff-horses.service.js';
import { StaffPicksController } from './staff-picks.controller.js';
import { StaffPicksService } from './staff-picks.service.js';
import { StaffRacesController } from './staff-races.controller.js';
import { StaffRacesRepository } from './staff-races.repository.js';
import { StaffRacesService } from './staff-races.service.js';

@Module({
  imports: [MediaModule],
  controllers: [
    HorsesController,
    RacesController,
    RemindersController,
    StaffEntriesController,
    StaffHorsesController,
    StaffPicksController,
    StaffRaceCardsController,
    StaffRacesController,
  ],
  providers: [
    HorsesRepository,
    HorsesService,
    RaceCardImportService,
    RaceEditor,
    RacesRepository,
    RacesService,
    RemindersRepository,
    RemindersService,
    StaffEntriesService,
    StaffHorsesService,
    StaffPicksService,
    StaffRacesRepository,
    StaffRacesService,
  ],
})
export class RacingModule {}
