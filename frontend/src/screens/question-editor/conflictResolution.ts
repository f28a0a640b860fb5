import { questionStatusLabels } from '@/components/questions/questionWording';
import { difficultyLabels, getOptionLetter } from '@/lib/labels';

import { EMPTY_VALUES, formatAnswer, type QuestionValues } from './questionValues';

export type ConflictSide = 'local' | 'remote';

export interface ConflictVersions {
  base: QuestionValues;
  local: QuestionValues;
  remote: QuestionValues;
}

/** A part of a question that is merged as a whole. Two parts are equal when their text is. */
interface MergeField {
  label: string;
  getText: (values: QuestionValues) => string;
  copyValue: (source: QuestionValues, target: QuestionValues) => QuestionValues;
}

function createField(
  label: string,
  keys: (keyof QuestionValues)[],
  getText: MergeField['getText'],
): MergeField {
  return {
    label,
    getText,
    copyValue: (source, target) => ({
      ...target,
      ...Object.fromEntries(keys.map((key) => [key, source[key]])),
    }),
  };
}

function createOptionField(index: number): MergeField {
  return {
    label: `Option ${getOptionLetter(index)}`,
    getText: ({ options }) => options[index]?.trim() ?? '',
    copyValue: (source, target) => ({
      ...target,
      options: target.options.map((option, optionIndex) =>
        optionIndex === index ? (source.options[index] ?? '') : option,
      ),
    }),
  };
}

const MERGE_FIELDS: MergeField[] = [
  createField('Question', ['text'], ({ text }) => text.trim()),
  createField('Figure', ['imageUrl'], ({ imageUrl }) => imageUrl ?? ''),
  ...EMPTY_VALUES.options.map((_, index) => createOptionField(index)),
  createField('Answer', ['type', 'correctOptions', 'numericRanges'], formatAnswer),
  createField('Explanation', ['explanation'], ({ explanation }) => explanation.trim()),
  createField('Topic', ['topic'], ({ topic }) =>
    topic ? `${topic.subject} · ${topic.chapter} · ${topic.name}` : '',
  ),
  createField('Difficulty', ['difficulty'], ({ difficulty }) => difficultyLabels[difficulty]),
  createField('Exam year', ['sourceYear'], ({ sourceYear }) => sourceYear),
  createField('Status', ['status'], ({ status }) => questionStatusLabels[status]),
  createField('Practice', ['isOpenForPractice'], (values) =>
    values.isOpenForPractice ? 'Open' : 'Closed',
  ),
];

export interface RemoteChange {
  label: string;
  localText: string;
  remoteText: string;
  /** Both editors changed the field, to different values. */
  isConflicting: boolean;
}

/** Lists the fields that the other editor changed to a value that the draft does not have. */
export function listRemoteChanges({ base, local, remote }: ConflictVersions): RemoteChange[] {
  return MERGE_FIELDS.flatMap(({ label, getText }) => {
    const [baseText, localText, remoteText] = [getText(base), getText(local), getText(remote)];
    if (remoteText === baseText || remoteText === localText) return [];
    return [{ label, localText, remoteText, isConflicting: localText !== baseText }];
  });
}

/** A three-way merge. `sidesByLabel` decides the conflicting fields. */
export function mergeVersions(
  versions: ConflictVersions,
  sidesByLabel: Partial<Record<string, ConflictSide>>,
): QuestionValues {
  const acceptedLabels = listRemoteChanges(versions)
    .filter(({ label, isConflicting }) => !isConflicting || sidesByLabel[label] === 'remote')
    .map(({ label }) => label);
  return MERGE_FIELDS.filter(({ label }) => acceptedLabels.includes(label)).reduce(
    (values, field) => field.copyValue(versions.remote, values),
    versions.local,
  );
}
