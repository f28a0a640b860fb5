import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import type { Executor } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { PreparedStatement } from '../common/database/prepared-statement.js';
import {
  type AnswerSheet,
  buildAnswerSheet,
  type StoredAnswer,
  type StoredValueChange,
  type StoredVisit,
} from './answer-sheet.js';
import type { AnswerBatch } from './answers.schemas.js';
import type { AttemptRow } from './attempts.tables.js';

const MAX_VISIT_COUNT = sql.raw('5000');
/** Bounds the history only; the current value of a question is always stored. */
const MAX_VALUE_CHANGE_COUNT = sql.raw('5000');

interface MergeValues {
  attemptId: string;
  status: AttemptRow['status'];
  answers: string;
  visits: string;
}

/**
 * Each field keeps the maximum of (stamp, content), so the result does not depend on the order or
 * repetition of changes. The row lock orders the merge with a submit and with other merges.
 */
const mergeBatch = new PreparedStatement<MergeValues, { id: string }>(
  'merge_answer_batch',
  sql`
    with attempt as (
      select id, status, visit_count, value_change_count from attempts
      where id = ${sql.placeholder('attemptId')} and status = ${sql.placeholder('status')}
      for no key update
    ), changes as (
      select attempt.id, value_change_count, change.*
      from attempt, jsonb_to_recordset(${sql.placeholder('answers')}) as change(
        question_id uuid, value jsonb, value_ms int, marked boolean, marked_ms int)
    ), answer_upsert as (
      insert into attempt_answers as stored
        (attempt_id, question_id, value, value_changed_at_ms, marked, marked_changed_at_ms)
      select id, question_id,
        (array_agg(value order by value_ms desc nulls last, value desc nulls last))[1],
        max(value_ms),
        (array_agg(marked order by marked_ms desc nulls last, marked desc))[1],
        max(marked_ms)
      from changes group by id, question_id
      on conflict (attempt_id, question_id) do update set
        value = case
          when (excluded.value_changed_at_ms, excluded.value)
            > (coalesce(stored.value_changed_at_ms, -1), coalesce(stored.value, 'null'))
          then excluded.value else stored.value end,
        value_changed_at_ms = greatest(stored.value_changed_at_ms, excluded.value_changed_at_ms),
        marked = case
          when (excluded.marked_changed_at_ms, excluded.marked)
            > (coalesce(stored.marked_changed_at_ms, -1), stored.marked)
          then excluded.marked else stored.marked end,
        marked_changed_at_ms = greatest(stored.marked_changed_at_ms, excluded.marked_changed_at_ms)
    ), history_insert as (
      insert into attempt_value_changes (attempt_id, question_id, changed_at_ms, value)
      select id, question_id, value_ms, value from changes
      where value_ms is not null and value_change_count < ${MAX_VALUE_CHANGE_COUNT}
      on conflict do nothing
      returning 1
    ), visits as (
      select distinct on ("startMs", "questionId") attempt.id, visit_count, visit.*,
        -- NOT EXISTS lets the planner hash the whole table in place of probing its index.
        (
          select true from attempt_visits
          where (attempt_id, question_id, start_ms) = (attempt.id, "questionId", "startMs")
        ) is null as is_new
      from attempt, jsonb_to_recordset(${sql.placeholder('visits')}) as visit(
        "questionId" uuid, "startMs" int, "endMs" int, "exitAction" exit_action)
      order by "startMs", "questionId", "endMs" desc, "exitAction" desc nulls last
    ), admitted_visits as (
      select * from (
        select *, count(*) filter (where is_new) over (order by "startMs", "questionId") as new_count
        from visits
      ) as numbered
      where not is_new or visit_count + new_count <= ${MAX_VISIT_COUNT}
    ), visit_upsert as (
      insert into attempt_visits as stored (attempt_id, question_id, start_ms, end_ms, exit_action)
      select id, "questionId", "startMs", "endMs", "exitAction" from admitted_visits
      on conflict (attempt_id, question_id, start_ms) do update
        set end_ms = excluded.end_ms, exit_action = excluded.exit_action
        where (excluded.end_ms, excluded.exit_action) > (stored.end_ms, stored.exit_action)
          or (excluded.end_ms = stored.end_ms and stored.exit_action is null)
    ), counter_update as (
      -- Skipped for a late submit: a second update of one row in a transaction rechecks its foreign
      -- keys, and locking the test there could deadlock with an editor who changes a topic.
      update attempts set
        visit_count = visit_count + (select count(*) from admitted_visits where is_new),
        value_change_count = value_change_count + (select count(*) from history_insert)
      where id = (select id from attempt where status = 'inProgress')
    )
    select id from attempt`,
);

/**
 * The subquery hides the id from the planner. Otherwise its estimates for one id undercut those of
 * the generic plan, and PostgreSQL plans the statement again on every call.
 */
const isOfAttempt = sql`attempt_id = (select ${sql.placeholder('attemptId')}::uuid)`;

const selectSheet = new PreparedStatement<
  { attemptId: string },
  {
    answers: StoredAnswer[] | null;
    visits: StoredVisit[] | null;
    changes: StoredValueChange[] | null;
  }
>(
  'select_answer_sheet',
  sql`
    select (
      select json_agg(answer) from (
        select question_id as "questionId", value, value_changed_at_ms as "valueChangedAtMs",
          marked, marked_changed_at_ms as "markedChangedAtMs"
        from attempt_answers where ${isOfAttempt}
      ) as answer
    ) as answers, (
      select json_agg(
        json_build_array(question_id, start_ms, end_ms, exit_action) order by start_ms, question_id)
      from attempt_visits where ${isOfAttempt}
    ) as visits, (
      select json_agg(json_build_array(question_id, changed_at_ms, value) order by changed_at_ms)
      from attempt_value_changes where ${isOfAttempt}
    ) as changes`,
);

@Injectable()
export class AnswersRepository {
  /** Returns false, and writes nothing, when the attempt does not have `status`. */
  async mergeBatch(
    executor: Executor,
    { id, status }: Pick<AttemptRow, 'id' | 'status'>,
    batch: AnswerBatch,
  ): Promise<boolean> {
    const changes = batch.answers.map(({ questionId, value, marked, changedAtMs }) => ({
      question_id: questionId,
      value,
      value_ms: value === undefined ? null : changedAtMs,
      marked: marked ?? false,
      marked_ms: marked === undefined ? null : changedAtMs,
    }));
    const rows = await mergeBatch.execute(executor, {
      attemptId: id,
      status,
      answers: JSON.stringify(changes),
      visits: JSON.stringify(batch.visits),
    });
    return rows.length > 0;
  }

  async getSheet(executor: Executor, attemptId: string): Promise<AnswerSheet> {
    const { answers, visits, changes } = getFirstRow(
      await selectSheet.execute(executor, { attemptId }),
    );
    return buildAnswerSheet(answers ?? [], visits ?? [], changes ?? []);
  }
}
