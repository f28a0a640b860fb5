import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { deleteQuestion, invalidateQuestions } from '@/api/questions';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/lib/toast';

type Props = { question: Schemas['QuestionDetail']; onDeleted: () => void };

/** The tests that use a saved question, or its Delete row when there are none. */
export function QuestionUsage({ question, onDeleted }: Props): ReactElement {
  if (question.tests.length === 0) return <DeleteRow question={question} onDeleted={onDeleted} />;
  return (
    <>
      <RowGroup title={`Used in ${formatCount(question.testCount, 'test')}`}>
        {question.tests.map(({ id, title, published }) => (
          <ListRow
            key={id}
            icon={FileText}
            title={title}
            subtitle={published ? 'Published' : 'Draft'}
            onPress={() => router.navigate(`/editor/tests/${id}`)}
          />
        ))}
      </RowGroup>
      <Text variant="meta" color="textMuted">
        A question cannot be deleted while a test uses it.
      </Text>
    </>
  );
}

function DeleteRow({ question, onDeleted }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteQuestion(question.id),
    onSuccess: () => {
      onDeleted();
      invalidateQuestions();
      showToast('Question deleted', 'success');
    },
  });

  function closeDrawer(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Trash}
          title="Delete question"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDrawer
        isOpen={isConfirming}
        onClose={closeDrawer}
        title="Delete this question?"
        message="It leaves the bank for every editor. This cannot be undone."
        confirmLabel="Yes, delete"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: navigateBack })}
      >
        {deletion.isError && <Banner tone="error" title={getErrorMessage(deletion.error)} />}
      </ConfirmDrawer>
    </>
  );
}
