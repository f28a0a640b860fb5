import type { Difficulty, QuestionType } from '../../src/common/enums.js';
import type {
  QuestionContent,
  QuestionFormat,
  QuestionTemplate,
  SampleTopic,
} from './content/template.js';
import { Random } from './random.js';

export interface GeneratedQuestion extends QuestionContent {
  type: QuestionType;
  difficulty: Difficulty;
  topic: SampleTopic;
}

export interface QuestionRequest {
  topics: SampleTopic[];
  format: QuestionFormat;
  count: number;
  /** Preferred over other difficulties, but never at the cost of repeating a template. */
  difficulty?: Difficulty;
}

const MAX_DRAW_COUNT = 100;

/** Generates distinct questions, spread evenly over the templates. */
export class QuestionGenerator {
  private readonly random = new Random('questions');
  private readonly generatedKeys = new Set<string>();
  private readonly allUses: QuestionTemplate[] = [];
  private paperUses: QuestionTemplate[] = [];

  /** Within a paper, a template repeats only after every other eligible one has been used. */
  startPaper(): void {
    this.paperUses = [];
  }

  generateQuestions(request: QuestionRequest): GeneratedQuestion[] {
    const questions = Array.from({ length: request.count }, () => this.generateQuestion(request));
    return this.random.shuffleItems(questions);
  }

  private generateQuestion({ topics, format, difficulty }: QuestionRequest): GeneratedQuestion {
    const candidates = this.random
      .shuffleItems(
        topics.flatMap((topic) => topic.templates.map((template) => ({ topic, template }))),
      )
      .filter(({ template }) => template.formats.includes(format))
      .map(({ topic, template }) => ({
        topic,
        template,
        paperUseCount: this.paperUses.filter((used) => used === template).length,
        difficultyPenalty: template.difficulty === difficulty ? 0 : 1,
        totalUseCount: this.allUses.filter((used) => used === template).length,
      }))
      .sort(
        (first, second) =>
          first.paperUseCount - second.paperUseCount ||
          first.difficultyPenalty - second.difficultyPenalty ||
          first.totalUseCount - second.totalUseCount,
      );

    for (const { topic, template } of candidates) {
      const content = this.drawNewContent(template, format);
      if (content) {
        this.paperUses.push(template);
        this.allUses.push(template);
        const type = format === 'matchList' ? 'singleMCQ' : format;
        return { ...content, type, difficulty: template.difficulty, topic };
      }
    }
    const topicNames = topics.map((topic) => topic.name).join(', ');
    throw new Error(`No new question of format ${format} is left in topics ${topicNames}`);
  }

  private drawNewContent(
    template: QuestionTemplate,
    format: QuestionFormat,
  ): QuestionContent | undefined {
    for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount++) {
      const content = template.generate(this.random, format);
      // The explanation identifies a calculation whether it is asked with options or without.
      const key =
        format === 'multiMCQ' ? content?.options?.toSorted().join() : content?.explanation;
      if (key && !this.generatedKeys.has(key)) {
        this.generatedKeys.add(key);
        return content;
      }
    }
    return undefined;
  }
}
