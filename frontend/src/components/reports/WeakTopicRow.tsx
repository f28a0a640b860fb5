import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { BarRow } from '@/components/charts/BarRow';
import { SubjectCover } from '@/components/illustrations/SubjectCover';

import { formatMastery } from './formatMastery';
import { MistakesDrawer } from './MistakesDrawer';

type Props = { topic: Schemas['TopicMastery']; isReadOnly?: boolean };

export function WeakTopicRow({ topic, isReadOnly = false }: Props): ReactElement {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  return (
    <>
      <BarRow
        title={topic.name}
        valueText={formatMastery(topic.mastery)}
        share={topic.mastery}
        tone="error"
        badgeText="weak topic"
        leading={<SubjectCover subject={topic.subject} size={40} />}
        onPress={isReadOnly ? undefined : () => setIsDrawerOpen(true)}
      />
      <MistakesDrawer topic={topic} isOpen={isDrawerOpen} onClose={() => setIsDrawerOpen(false)} />
    </>
  );
}
