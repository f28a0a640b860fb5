import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';

const COLLAPSED_COUNT = 4;

type Props = { preview: Schemas['ImportPreview'] };

/** Lets the editor spot a misspelt chapter before it becomes a topic. */
export function NewTopicList({ preview: { newTopics, newTopicCount } }: Props): ReactElement {
  const [isExpanded, setExpanded] = useState(false);
  const visibleTopics = isExpanded ? newTopics : newTopics.slice(0, COLLAPSED_COUNT);
  const hiddenCount = newTopicCount - visibleTopics.length;
  return (
    <>
      <SectionHeader title={formatCount(newTopicCount, 'new topic')} />
      <RowGroup>
        {visibleTopics.map(({ subject, chapter, name, questionCount }, index) => (
          <ListRow
            key={index}
            leading={<SubjectCover subject={subject} size={40} />}
            title={name}
            subtitle={`${subject} · ${chapter}`}
            value={formatCount(questionCount, 'row')}
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && !isExpanded && (
        <Button variant="ghost" size="small" label="Show more" onPress={() => setExpanded(true)} />
      )}
      {hiddenCount > 0 && isExpanded && (
        <Text variant="meta" color="textMuted" align="center">
          and {formatNumber(hiddenCount)} more
        </Text>
      )}
    </>
  );
}
