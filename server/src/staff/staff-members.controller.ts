import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { idSchema } from '../common/schemas.js';
import { type StaffList, type StaffListQuery, staffListQuerySchema } from '../common/staff-list.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { userSchema } from '../users/users.dto.js';
import { staffRoleEnum, type User } from '../users/users.table.js';
import {
  type NewStaffMember,
  newStaffMemberSchema,
  type StaffMemberChanges,
  staffMemberChangesSchema,
  staffMemberListSchema,
} from './staff-members.dto.js';
import { StaffMembersService } from './staff-members.service.js';

@Controller('staff')
export class StaffMembersController {
  constructor(private readonly members: StaffMembersService) {}

  @Get('me')
  @Access(...staffRoleEnum.enumValues)
  @RespondsWith(userSchema)
  getCurrentMember(@CurrentUser() user: User): User {
    return user;
  }

  @Get('members')
  @Access('admin')
  @RespondsWith(staffMemberListSchema)
  listMembers(
    @Query({ schema: staffListQuerySchema }) query: StaffListQuery,
  ): Promise<StaffList<User>> {
    return this.members.listMembers(query);
  }

  @Get('members/:id')
  @Access('admin')
  @RespondsWith(userSchema)
  getMember(@Param('id', { schema: idSchema }) userId: string): Promise<User> {
    return this.members.getMember(userId);
  }

  @Post('members')
  @Access('admin')
  @RespondsWith(userSchema, 201)
  addMember(@Body({ schema: newStaffMemberSchema }) body: NewStaffMember): Promise<User> {
    return this.members.addMember(body);
  }

  @Put('members/:id')
  @Access('admin')
  @RespondsWith(userSchema)
  updateMember(
    @Param('id', { schema: idSchema }) userId: string,
    @Body({ schema: staffMemberChangesSchema }) body: StaffMemberChanges,
  ): Promise<User> {
    return this.members.updateMember(userId, body);
  }

  @Delete('members/:id')
  @Access('admin')
  @HttpCode(204)
  removeMember(@Param('id', { schema: idSchema }) userId: string): Promise<void> {
    return this.members.removeMember(userId);
  }
}
