import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../../common/http/route-decorators.js';
import { type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import { type CodeEntry, codeEntrySchema } from '../../users/link-code.js';
import { MentorLinksService } from '../mentor-links.service.js';
import { type CodeOwnerName, codeOwnerSchema } from '../mentors.schemas.js';
import {
  type Activity,
  type ActivityQuery,
  activityQuerySchema,
  activitySchema,
  type StudentPage,
  studentPageSchema,
  type StudentSummary,
  studentSummarySchema,
} from './students.schemas.js';
import { StudentsService } from './students.service.js';

/** The mentor's side of mentor links. */
@Controller('students')
@Roles('mentor')
export class StudentsController {
  constructor(
    private readonly studentsService: StudentsService,
    private readonly linksService: MentorLinksService,
  ) {}

  @Get()
  @Returns(studentPageSchema)
  listStudents(
    @CurrentUser() user: AuthUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<StudentPage> {
    return this.studentsService.listStudents(user.id, query);
  }

  @Post()
  @Returns(codeOwnerSchema)
  redeemInvite(
    @CurrentUser() user: AuthUser,
    @Body({ schema: codeEntrySchema }) { code }: CodeEntry,
  ): Promise<CodeOwnerName> {
    return this.linksService.redeemInvite(user.id, code);
  }

  @Get(':studentId')
  @Returns(studentSummarySchema)
  getStudent(
    @CurrentUser() user: AuthUser,
    @IdParam('studentId') studentId: string,
  ): Promise<StudentSummary> {
    return this.studentsService.getStudent(user.id, studentId);
  }

  @Get(':studentId/activity')
  @Returns(activitySchema)
  getActivity(
    @CurrentUser() user: AuthUser,
    @IdParam('studentId') studentId: string,
    @Query({ schema: activityQuerySchema }) { month }: ActivityQuery,
  ): Promise<Activity> {
    return this.studentsService.getActivity(user, studentId, month);
  }

  @Delete(':studentId')
  @ReturnsNoContent()
  unlinkStudent(
    @CurrentUser() user: AuthUser,
    @IdParam('studentId') studentId: string,
  ): Promise<void> {
    return this.linksService.unlinkStudent({ mentorId: user.id, studentId });
  }
}
