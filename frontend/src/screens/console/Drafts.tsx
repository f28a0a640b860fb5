import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { QuestionRow } from '@/components/questions/QuestionRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsWideScreen } from '@/hooks/useIsWideScreen';
import { formatCount, formatNumber } from '@/lib/format';

import { ConsoleSection } from './ConsoleSection';

type Props = { overview: Schemas['EditorOverview'] };

const PHONE_QUESTION_COUNT = 3;

export function DraftQuestions({
  overview: { counts, draftQuestions },
}: Props): ReactElement | null {
  const isWide = useIsWideScreen();
  if (draftQuestions.length === 0) return null;
  const action = {
    label: `See all ${formatNumber(counts.draftQuestionCount)}`,
    onPress: () => router.push('/editor/questions?status=draft'),
  };
  return (
    <ConsoleSection title="Draft questions" action={action}>
      {draftQuestions.slice(0, isWide ? undefined : PHONE_QUESTION_COUNT).map((question) => (
        <QuestionRow
          key={question.id}
          question={question}
          onPress={() => router.push(`/editor/questions/${question.id}`)}
        />
      ))}
    </ConsoleSection>
  );
}

export function DraftTests({ overview: { draftTests } }: Props): ReactElement | null {
  if (draftTests.length === 0) return null;
  return (
    <ConsoleSection title="Draft tests">
      <RowGroup>
        {draftTests.map(({ id, title, seriesTitle, questionCount }) => (
          <ListRow
            key={id}
            icon={ClipboardPen}
            tone="info"
            title={title}
            subtitle={`${seriesTitle} · ${formatCount(questionCount, 'question')}`}
            onPress={() => router.push(`/editor/tests/${id}`)}
          />
        ))}
      </RowGroup>
    </ConsoleSection>
  );
}
