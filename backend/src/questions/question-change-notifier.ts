import { Injectable } from '@nestjs/common';

import type { Transaction } from '../common/database/database.js';

export interface QuestionChange {
  questionIds: string[];
  /** Set when the questions moved to another topic. */
  newTopicId?: string;
}

type Listener = (transaction: Transaction, change: QuestionChange) => Promise<void>;

/** Lets the modules above this one update what they derive from questions, in the same transaction. */
@Injectable()
export class QuestionChangeNotifier {
  private readonly listeners: Listener[] = [];

  addListener(listener: Listener): void {
    this.listeners.push(listener);
  }

  async notifyListeners(transaction: Transaction, change: QuestionChange): Promise<void> {
    for (const listener of this.listeners) {
      await listener(transaction, change);
    }
  }
}
