import type { Difficulty, Exam, QuestionType, Subject } from '../../common/enums.js';
import type { QuestionInput } from '../../questions/questions.schemas.js';
import type { QuestionColumn } from './question-columns.js';
import { RowError } from './row-error.js';

/** The spellings of each value of a column; the first is the one that an export writes. */
class Vocabulary<Value extends string> {
  private readonly valuesBySpelling = new Map<string, Value>();

  constructor(
    private readonly column: QuestionColumn,
    private readonly spellings: Record<Value, [string, ...string[]]>,
  ) {
    for (const value of Object.keys(spellings) as Value[]) {
      for (const spelling of spellings[value]) {
        this.valuesBySpelling.set(normalizeSpelling(spelling), value);
      }
    }
  }

  parseValue(text: string): Value {
    const value = this.valuesBySpelling.get(normalizeSpelling(text));
    if (!value) {
      const names = Object.values<string[]>(this.spellings).map(([name]) => name);
      const detail = `${this.column} must be one of ${names.join(', ')}`;
      throw new RowError('unknownValue', this.column, detail, text);
    }
    return value;
  }

  formatValue(value: Value): string {
    return this.spellings[value][0];
  }
}

function normalizeSpelling(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export const subjects = new Vocabulary<Subject>('subject', {
  Physics: ['Physics', 'phy', 'phys'],
  Chemistry: ['Chemistry', 'chem'],
  Mathematics: ['Mathematics', 'maths', 'math'],
  Biology: ['Biology', 'bio', 'botany', 'zoology'],
});

export const difficulties = new Vocabulary<Difficulty>('difficulty', {
  simple: ['simple', 'easy'],
  intermediate: ['intermediate', 'medium', 'moderate'],
  difficult: ['difficult', 'hard', 'tough'],
});

/** A bare "MCQ" means one correct option in some banks and several in others. */
export const questionTypes = new Vocabulary<QuestionType | 'anyMCQ'>('type', {
  singleMCQ: ['singleMCQ', 'single', 'single correct', 'single choice', 'SCQ', 'MCQ (single)'],
  multiMCQ: [
    'multiMCQ',
    'multi',
    'multiple',
    'multi correct',
    'multiple correct',
    'MSQ',
    'MCQ (multiple)',
  ],
  numeric: ['numeric', 'numerical', 'numerical value', 'integer', 'NAT'],
  anyMCQ: ['MCQ', 'multiple choice'],
});

export const exams = new Vocabulary<Exam>('exams', {
  jeeMain: ['JEE Main', 'JEE Mains'],
  jeeAdvanced: ['JEE Advanced', 'JEE Adv', 'JEE Advance'],
  neet: ['NEET', 'NEET UG'],
  mhtCet: ['MHT CET', 'MH CET'],
  boards: ['Boards', 'board', 'CBSE', 'HSC'],
});

export const statuses = new Vocabulary<QuestionInput['status']>('status', {
  draft: ['draft'],
  published: ['published'],
});

/** The exams of a new topic whose rows name none. */
export const DEFAULT_EXAMS: Record<Subject, Exam[]> = {
  Physics: ['jeeMain', 'jeeAdvanced', 'neet', 'mhtCet', 'boards'],
  Chemistry: ['jeeMain', 'jeeAdvanced', 'neet', 'mhtCet', 'boards'],
  Mathematics: ['jeeMain', 'jeeAdvanced', 'mhtCet', 'boards'],
  Biology: ['neet', 'mhtCet', 'boards'],
};

export function parseExams(text: string): Exam[] {
  const names = text.split(/[,;/|&\n]|\band\b/i).filter((name) => name.trim() !== '');
  return [...new Set(names.map((name) => exams.parseValue(name.trim())))];
}
