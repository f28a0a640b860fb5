import { sql } from 'drizzle-orm';

const isNewMistake = sql`excluded.mistake_count > 0`;

/**
 * Part of `applyResultDeltas`, so that a submit needs no further round trip. An answer that is wrong
 * before and after a regrade nets to 0 and leaves its card alone. A new mistake restarts the schedule.
 */
export const upsertRevisionCards = sql`
  insert into revision_cards as stored (user_id, question_id, mistake_count, added_at, due_at)
  select user_id, question_id, sum(sign), max(submitted_at), max(submitted_at)
  from response_deltas
  where is_counted and outcome = 'wrong'
  group by user_id, question_id
  having sum(sign) <> 0
  order by user_id, question_id
  on conflict (user_id, question_id) do update set
    mistake_count = stored.mistake_count + excluded.mistake_count,
    added_at = greatest(stored.added_at, excluded.added_at),
    due_at = case
      when ${isNewMistake} then excluded.due_at
      when stored.mistake_count + excluded.mistake_count > 0 then stored.due_at end,
    correct_streak = case when ${isNewMistake} then 0 else stored.correct_streak end,
    memory = case when ${isNewMistake} then null else stored.memory end`;
