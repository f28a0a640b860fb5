import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../common/database/database.js';
import { addMs, DAY_MS } from '../common/durations.js';
import { ApiError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, type PageQuery, toPage } from '../common/pagination.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { CodeLookupService } from '../users/code-lookup.service.js';
import { generateLinkCode } from '../users/link-code.js';
import { MentorInvitesRepository } from './mentor-invites.repository.js';
import { type LinkPair, MentorLinksRepository } from './mentor-links.repository.js';
import {
  type CodeOwnerName,
  type LinkedUser,
  linkedUserSortKeySchema,
  type MentorInvite,
} from './mentors.schemas.js';

const INVITE_LIFETIME_MS = DAY_MS;
const MAX_STUDENT_COUNT = 500;

/** Creates and ends links. Each way to link starts with an act of the student. */
@Injectable()
export class MentorLinksService {
  constructor(
    private readonly database: Database,
    private readonly linksRepository: MentorLinksRepository,
    private readonly invitesRepository: MentorInvitesRepository,
    private readonly codeLookupService: CodeLookupService,
    private readonly notificationsService: NotificationsService,
    private readonly clock: Clock,
  ) {}

  async listMentors(studentId: string, query: PageQuery): Promise<Page<LinkedUser>> {
    const after = decodeCursor(query.cursor, linkedUserSortKeySchema);
    const rows = await this.linksRepository.listMentors(studentId, query.limit + 1, after);
    const items = rows.map((row) => ({ ...row, linkedAt: row.linkedAt.toISOString() }));
    return toPage(items, query.limit, ({ displayName, id }) => [displayName, id]);
  }

  async getMentorName(studentId: string, code: string): Promise<CodeOwnerName> {
    const { displayName } = await this.codeLookupService.resolveLinkCode(studentId, code, 'mentor');
    return { displayName };
  }

  async linkMentor(studentId: string, code: string): Promise<void> {
    const mentor = await this.codeLookupService.resolveLinkCode(studentId, code, 'mentor');
    await this.database.transaction((transaction) =>
      this.createLink(transaction, { mentorId: mentor.id, studentId }, studentId),
    );
  }

  /** Returns the student's unexpired invite if there is one, so a shared code stays valid. */
  async ensureInvite(studentId: string): Promise<MentorInvite> {
    const now = this.clock.now();
    await this.invitesRepository.deleteExpiredInvite(studentId, now);
    const expiresAt = addMs(now, INVITE_LIFETIME_MS);
    for (;;) {
      const invite =
        (await this.invitesRepository.findByStudent(studentId)) ??
        (await this.invitesRepository.insertInvite({
          studentId,
          code: generateLinkCode(),
          expiresAt,
        }));
      if (invite) {
        return { code: invite.code, expiresAt: invite.expiresAt.toISOString() };
      }
    }
  }

  async cancelInvite(studentId: string): Promise<void> {
    await this.invitesRepository.deleteInvite(this.database, studentId);
  }

  redeemInvite(mentorId: string, code: string): Promise<CodeOwnerName> {
    return this.codeLookupService.resolveCode(mentorId, () =>
      this.database.transaction(async (transaction) => {
        const now = this.clock.now();
        const student = await this.invitesRepository.consumeInvite(transaction, code, now);
        if (!student) {
          return undefined;
        }
        await this.createLink(transaction, { mentorId, studentId: student.id }, mentorId);
        return { displayName: student.displayName };
      }),
    );
  }

  /** Also cancels the student's unused invite, with which the mentor could link again. */
  async unlinkMentor(pair: LinkPair): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await this.invitesRepository.deleteInvite(transaction, pair.studentId);
      await this.linksRepository.deleteLink(transaction, pair);
    });
  }

  async unlinkStudent(pair: LinkPair): Promise<void> {
    await this.linksRepository.deleteLink(this.database, pair);
  }

  private async createLink(
    transaction: Transaction,
    pair: LinkPair,
    actorId: string,
  ): Promise<void> {
    const isNewLink = await this.linksRepository.insertLink(transaction, pair, this.clock.now());
    if (!isNewLink) {
      return;
    }
    if (
      (await this.linksRepository.countStudents(transaction, pair.mentorId)) > MAX_STUDENT_COUNT
    ) {
      const detail = `A mentor is limited to ${MAX_STUDENT_COUNT} students`;
      throw new ApiError(409, 'tooManyStudents', detail);
    }
    const userId = actorId === pair.mentorId ? pair.studentId : pair.mentorId;
    await this.notificationsService.notifyUsers(transaction, [
      { userId, actorId, event: { kind: 'mentorLinked' } },
    ]);
  }
}
