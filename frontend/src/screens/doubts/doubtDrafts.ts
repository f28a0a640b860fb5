import type { Schemas } from '@/api/types';
import type { Subject } from '@/lib/labels';
import { createDraftStore } from '@/store/draftStore';

interface ReplyValues {
  body: string;
  /** Set by the first attempt to post. */
  postId?: string;
}

export interface DoubtValues extends ReplyValues {
  subject?: Subject;
  title: string;
  image?: Schemas['UploadedImage'];
}

export const doubtDraftStore = createDraftStore<DoubtValues>('kasoti.doubtDrafts');

export const replyDraftStore = createDraftStore<ReplyValues>('kasoti.replyDrafts');
