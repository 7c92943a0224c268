import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { StaffMembersController } from './staff-members.controller.js';
import { StaffMembersRepository } from './staff-members.repository.js';
import { StaffMembersService } from './staff-members.service.js';

@Module({
  imports: [UsersModule],
  controllers: [StaffMembersController],
  providers: [StaffMembersRepository, StaffMembersService],
  exports: [StaffMembersRepository],
})
export class StaffModule {}
