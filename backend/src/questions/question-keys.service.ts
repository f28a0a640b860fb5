import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Transaction } from '../common/database/database.js';
import { QuestionChangeNotifier } from './question-change-notifier.js';
import { QuestionsRepository } from './questions.repository.js';
import type { KeyColumns } from './questions.tables.js';

@Injectable()
export class QuestionKeysService {
  constructor(
    private readonly repository: QuestionsRepository,
    private readonly changeNotifier: QuestionChangeNotifier,
    private readonly clock: Clock,
  ) {}

  /**
   * Changes the key even when the question has been attempted. `transaction` holds the content lock
   * and must also record the regrade that updates the results.
   */
  async replaceKey(transaction: Transaction, id: string, key: KeyColumns): Promise<void> {
    await this.repository.updateQuestion(transaction, id, key, this.clock.now());
    await this.changeNotifier.notifyListeners(transaction, { questionIds: [id] });
  }
}
