import type { AnswerChange, Visit } from '../../src/attempts/answers.schemas.js';
import { MINUTE_MS } from '../../src/common/durations.js';
import type { Difficulty } from '../../src/common/enums.js';
import type { AnswerValue } from '../../src/grading/grading.schemas.js';
import type { SampleSection, SampleTest } from './load-catalog.js';
import type { SampleQuestion } from './load-questions.js';
import type { Random } from './random.js';

export interface SimulatedAttempt {
  answers: AnswerChange[];
  visits: Visit[];
  durationMs: number;
}

/** A student's skill at a question's topic, in logits: 0 answers half of the intermediate ones. */
export type GetAbility = (question: SampleQuestion) => number;

const DIFFICULTY_LOGITS: Record<Difficulty, number> = {
  simple: -0.9,
  intermediate: 0,
  difficult: 0.9,
};
const TIME_FACTORS: Record<Difficulty, number> = {
  simple: 0.6,
  intermediate: 0.85,
  difficult: 1.15,
};

/** Produces the answer changes and visits that the player would send for one attempt. */
export function simulateAttempt(
  test: SampleTest,
  getAbility: GetAbility,
  random: Random,
): SimulatedAttempt {
  const simulator = new AttemptSimulator(getAbility, random);
  const phaseDurationsMin = test.phaseDurationsMin ?? [test.durationMin];
  for (const [phaseIndex, durationMin] of phaseDurationsMin.entries()) {
    const sections = test.sections.filter((section) => (section.phaseIndex ?? 0) === phaseIndex);
    simulator.simulatePhase(sections, durationMin * MINUTE_MS);
  }
  return simulator.finishAttempt();
}

class AttemptSimulator {
  private readonly answers: AnswerChange[] = [];
  private readonly visits: Visit[] = [];
  private elapsedMs = 0;
  private phaseEndMs = 0;

  constructor(
    private readonly getAbility: GetAbility,
    private readonly random: Random,
  ) {}

  /** One pass through the questions, then a review of the marked ones, while time remains. */
  simulatePhase(sections: SampleSection[], durationMs: number): void {
    this.elapsedMs = this.phaseEndMs;
    this.phaseEndMs += durationMs;
    const answerableCount = sections.reduce(
      (sum, section) => sum + (section.maxAnsweredCount ?? section.questions.length),
      0,
    );
    const paceMs = (durationMs / answerableCount) * this.random.getNumber(0.75, 1.15);

    const markedQuestions = sections.flatMap((section) => this.visitSection(section, paceMs));
    for (const question of markedQuestions) {
      const change = this.random.getBoolean(0.6) ? { value: this.drawValue(question) } : {};
      this.visitQuestion(question, paceMs * this.random.getNumber(0.2, 0.7), 'saveAndNext', {
        ...change,
        marked: false,
      });
    }
  }

  finishAttempt(): SimulatedAttempt {
    const visits = this.visits.map((visit, index): Visit =>
      index === this.visits.length - 1 ? { ...visit, exitAction: 'submit' } : visit,
    );
    return { answers: this.answers, visits, durationMs: this.elapsedMs };
  }

  /** Returns the questions that were answered and marked for review. */
  private visitSection(section: SampleSection, paceMs: number): SampleQuestion[] {
    const { random } = this;
    const markedQuestions: SampleQuestion[] = [];
    let remainingCount = section.maxAnsweredCount ?? section.questions.length;
    for (const question of section.questions) {
      const timeMs = paceMs * TIME_FACTORS[question.difficulty] * random.getNumber(0.25, 1.7);
      const skipProbability = 0.3 * (1 - this.getCorrectProbability(question));
      if (remainingCount === 0) {
        this.visitQuestion(question, timeMs * 0.1, 'navigate');
      } else if (random.getBoolean(skipProbability)) {
        const isStuck = random.getBoolean(0.3);
        this.visitQuestion(question, timeMs * (isStuck ? 2 : 0.2), 'navigate');
      } else {
        const marked = random.getBoolean(0.14);
        const exitAction = marked
          ? 'markAndNext'
          : random.getBoolean(0.05)
            ? 'navigate'
            : 'saveAndNext';
        this.visitQuestion(question, timeMs, exitAction, {
          value: this.drawValue(question),
          marked,
        });
        remainingCount--;
        if (marked) {
          markedQuestions.push(question);
        }
      }
    }
    return markedQuestions;
  }

  private visitQuestion(
    question: SampleQuestion,
    timeMs: number,
    exitAction: Visit['exitAction'],
    change?: Pick<AnswerChange, 'value' | 'marked'>,
  ): void {
    const startMs = this.elapsedMs;
    if (startMs === this.phaseEndMs) {
      return;
    }
    const endMs = Math.min(startMs + Math.ceil(timeMs), this.phaseEndMs);
    this.visits.push({ questionId: question.id, startMs, endMs, exitAction });
    if (change) {
      const changedAtMs = Math.floor(startMs + 0.9 * (endMs - startMs));
      this.answers.push({ questionId: question.id, changedAtMs, ...change });
    }
    this.elapsedMs = endMs;
  }

  private getCorrectProbability(question: SampleQuestion): number {
    return 1 / (1 + Math.exp(DIFFICULTY_LOGITS[question.difficulty] - this.getAbility(question)));
  }

  private drawValue(question: SampleQuestion): AnswerValue {
    const { random } = this;
    const {
      correctOptions,
      numericRanges: [range],
    } = question;
    const isCorrect = random.getBoolean(this.getCorrectProbability(question));
    if (range) {
      const value = isCorrect ? range.min : range.min + random.pickItem([1, 2, 5]);
      return String(Number(value.toFixed(2)));
    }
    const wrongOptions = [...question.options.keys()].filter(
      (index) => !correctOptions.includes(index),
    );
    if (!isCorrect && wrongOptions.length > 0) {
      return [random.pickItem(wrongOptions)];
    }
    // One option of a multi-correct key earns partial marks.
    return isCorrect && random.getBoolean(0.7) ? correctOptions : [random.pickItem(correctOptions)];
  }
}
