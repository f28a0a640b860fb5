import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';

import { getLinkedQuestionQueryOptions, getThreadListQueryOptions } from '@/api/doubts';
import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/theme';

import { LinkedQuestionCard } from './LinkedQuestionCard';
import { ThreadCard } from './ThreadCard';

type Props = { questionId: string };

/** The question that a new doubt links, and the threads that it already has. */
export function QuestionContext({ questionId }: Props): ReactElement {
  const { data: question, error, refetch } = useQuery(getLinkedQuestionQueryOptions(questionId));
  if (question) {
    return (
      <>
        <LinkedQuestionCard question={question} />
        <ExistingThreads questionId={questionId} />
      </>
    );
  }
  if (!error) return <Skeleton height={88} radius={radii.card} />;
  return (
    <Banner
      tone="warning"
      title="The linked question did not load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}

/** Shows one thread at first, so that the form stays in view. */
function ExistingThreads({ questionId }: Props): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useInfiniteQuery(getThreadListQueryOptions({ questionId }));
  const threads = query.data?.pages.flatMap((page) => page.items) ?? [];
  if (threads.length === 0) return null;

  const hasMore = isExpanded ? query.hasNextPage : threads.length > 1;
  return (
    <>
      <SectionHeader title="Already asked" />
      {(isExpanded ? threads : threads.slice(0, 1)).map((thread) => (
        <ThreadCard key={thread.id} thread={thread} />
      ))}
      {hasMore && (
        <Button
          variant="ghost"
          size="small"
          icon={MessagesSquare}
          label="More on this question"
          onPress={isExpanded ? query.fetchNextPage : () => setIsExpanded(true)}
        />
      )}
      <SectionHeader title="Ask your own" />
    </>
  );
}
