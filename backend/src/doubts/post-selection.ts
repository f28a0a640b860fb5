import { and, eq, not, or, type SQL, sql } from 'drizzle-orm';

import type { AuthUser } from '../common/http/access.js';
import { users } from '../users/users.tables.js';
import { doubtBlocks, doubtPosts } from './doubts.tables.js';

export type Viewer = Pick<AuthUser, 'id' | 'role'>;

/** Matches the rows of `doubtPosts` that `viewer` may read. An editor may read all of them. */
export function isVisibleTo(viewer: Viewer): SQL | undefined {
  if (viewer.role === 'editor') return undefined;
  return and(
    or(not(doubtPosts.isHidden), eq(doubtPosts.authorId, viewer.id)),
    sql`not exists (
      select from ${doubtBlocks}
      where ${doubtBlocks.blockerId} = ${viewer.id} and ${doubtBlocks.blockedId} = ${doubtPosts.authorId}
    )`,
  );
}

interface HeaderColumns {
  id: typeof doubtPosts.id;
  authorName: typeof users.displayName;
  isByEditor: SQL<boolean>;
  isOwn: SQL<boolean>;
  isHidden: typeof doubtPosts.isHidden;
  createdAt: SQL<string>;
}

/** Selects the fields of `postHeaderSchema` from `doubtPosts` left-joined to its author. */
export function getHeaderColumns(viewer: Viewer): HeaderColumns {
  return {
    id: doubtPosts.id,
    authorName: users.displayName,
    isByEditor: sql<boolean>`(${users.role} = 'editor') is true`,
    isOwn: sql<boolean>`(${doubtPosts.authorId} = ${viewer.id}) is true`,
    isHidden: doubtPosts.isHidden,
    createdAt: sql`${doubtPosts.createdAt}`.mapWith((time: string) => new Date(time).toISOString()),
  };
}

export const isAuthor = eq(users.id, doubtPosts.authorId);

export type WithOrdinal<Item> = Item & { ordinal: number };
