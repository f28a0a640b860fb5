import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import { type CodeEntry, codeEntrySchema } from '../users/link-code.js';
import { MentorLinksService } from './mentor-links.service.js';
import {
  type CodeOwnerName,
  codeOwnerSchema,
  type LinkedUser,
  linkedUserPageSchema,
  type MentorInvite,
  mentorInviteSchema,
} from './mentors.schemas.js';

/** The student's side of mentor links. */
@Controller('mentors')
@Roles('student')
export class MentorsController {
  constructor(private readonly service: MentorLinksService) {}

  @Get()
  @Returns(linkedUserPageSchema)
  listMentors(
    @CurrentUser() user: AuthUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<LinkedUser>> {
    return this.service.listMentors(user.id, query);
  }

  @Post('lookup')
  @Returns(codeOwnerSchema)
  getMentorName(
    @CurrentUser() user: AuthUser,
    @Body({ schema: codeEntrySchema }) { code }: CodeEntry,
  ): Promise<CodeOwnerName> {
    return this.service.getMentorName(user.id, code);
  }

  @Post()
  @ReturnsNoContent()
  linkMentor(
    @CurrentUser() user: AuthUser,
    @Body({ schema: codeEntrySchema }) { code }: CodeEntry,
  ): Promise<void> {
    return this.service.linkMentor(user.id, code);
  }

  @Post('invite')
  @Returns(mentorInviteSchema)
  ensureInvite(@CurrentUser() user: AuthUser): Promise<MentorInvite> {
    return this.service.ensureInvite(user.id);
  }

  @Delete('invite')
  @ReturnsNoContent()
  cancelInvite(@CurrentUser() user: AuthUser): Promise<void> {
    return this.service.cancelInvite(user.id);
  }

  @Delete(':mentorId')
  @ReturnsNoContent()
  unlinkMentor(
    @CurrentUser() user: AuthUser,
    @IdParam('mentorId') mentorId: string,
  ): Promise<void> {
    return this.service.unlinkMentor({ mentorId, studentId: user.id });
  }
}
