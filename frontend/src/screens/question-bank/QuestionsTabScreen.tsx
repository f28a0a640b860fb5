import type { ReactElement } from 'react';

import { QuestionBank } from './QuestionBank';

export function QuestionsTabScreen(): ReactElement {
  return <QuestionBank initialFilter={{}} isTab />;
}
