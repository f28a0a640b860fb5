import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { NEW_QUESTION_KEY, useQuestionDrafts } from '@/screens/question-editor/questionDraftStore';

import { ConsoleSection } from './ConsoleSection';

const MAX_EXCERPT_LENGTH = 60;

function toExcerpt(source: string): string {
  const characters = Array.from(source.trim().replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

/** Changes that exist only on this device. */
export function UnsavedQuestions(): ReactElement | null {
  const drafts = Object.entries(useQuestionDrafts());
  if (drafts.length === 0) return null;
  return (
    <ConsoleSection title="Not saved yet">
      <RowGroup>
        {drafts.map(([key, { values }]) => (
          <ListRow
            key={key}
            icon={RotateCcw}
            tone="warning"
            title={key === NEW_QUESTION_KEY ? 'Unfinished question' : 'Unsaved changes'}
            subtitle={toExcerpt(values.text)}
            onPress={() => router.push(`/editor/questions/${key}`)}
          />
        ))}
      </RowGroup>
    </ConsoleSection>
  );
}
