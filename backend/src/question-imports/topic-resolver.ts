import type { TopicInput } from '../questions/topics.schemas.js';
import type { TopicsService } from '../questions/topics.service.js';
import { DEFAULT_EXAMS } from './rows/cell-values.js';

/**
 * Finds or creates the topics of one run, each once. If an editor deletes one meanwhile, the run
 * fails and its retry starts with a new resolver.
 */
export class TopicResolver {
  private readonly idsByTopic = new Map<string, string>();

  constructor(private readonly topicsService: TopicsService) {}

  async resolveIds(topics: (TopicInput | null)[]): Promise<(string | null)[]> {
    const ids: (string | null)[] = [];
    for (const topic of topics) {
      ids.push(topic && (await this.resolveId(topic)));
    }
    return ids;
  }

  private async resolveId(input: TopicInput): Promise<string> {
    const key = JSON.stringify(input);
    const id = this.idsByTopic.get(key) ?? (await this.ensureTopic(input));
    this.idsByTopic.set(key, id);
    return id;
  }

  /** A row that names no exam leaves an existing topic's exams as they are. */
  private async ensureTopic(input: TopicInput): Promise<string> {
    const topic = await this.topicsService.createTopic(input);
    if (topic.exams.length === 0) {
      await this.topicsService.createTopic({ ...input, exams: DEFAULT_EXAMS[input.subject] });
    }
    return topic.id;
  }
}
