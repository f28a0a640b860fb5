import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Tabs } from '@/components/ui/Tabs';
import { toSelectOptions } from '@/lib/labels';

import { ReportedPosts } from './ReportedPosts';
import { ThreadList } from './ThreadList';

const queueLabels = { reported: 'Reported', unanswered: 'Unanswered' };

export function QueueScreen(): ReactElement {
  const [queue, setQueue] = useState<keyof typeof queueLabels>('reported');
  const header = (
    <>
      <ScreenHeader title="Doubts queue" />
      <Tabs options={toSelectOptions(queueLabels)} value={queue} onChange={setQueue} />
    </>
  );
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      {queue === 'reported' ? (
        <ReportedPosts />
      ) : (
        <ThreadList
          filter={{ filter: 'unanswered' }}
          empty={
            <EmptyState
              illustration="done"
              title="Every doubt has a reply"
              message="New doubts will wait here for an answer."
            />
          }
        />
      )}
    </Screen>
  );
}
