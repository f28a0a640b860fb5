import { Injectable } from '@nestjs/common';

import { ApiError } from '../common/errors/api-error.js';
import type { AuthUser } from '../common/http/access.js';
import { MentorLinksRepository } from './mentor-links.repository.js';

export class NotLinkedError extends ApiError {
  constructor(studentId: string) {
    super(403, 'notLinked', `studentId ${studentId} is not linked to this user`);
  }
}

@Injectable()
export class MentorAccessService {
  constructor(private readonly mentorLinksRepository: MentorLinksRepository) {}

  /**
   * Returns the id of the user whose reports the request may read: the caller's own, or that of a
   * linked student. The link is read on every call, so unlinking ends access at once.
   */
  async resolveStudentId(user: AuthUser, studentId: string = user.id): Promise<string> {
    if (studentId === user.id || (await this.mentorLinksRepository.hasLink(user.id, studentId))) {
      return studentId;
    }
    throw new NotLinkedError(studentId);
  }
}
