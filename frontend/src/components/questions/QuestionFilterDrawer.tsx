import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getQuestionCountQueryOptions } from '@/api/questions';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';

import { type BankFilter, toQuestionFilter } from './bankFilter';
import { QuestionFilterFields } from './QuestionFilterFields';
import { formatQuestionCount } from './questionWording';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  filter: BankFilter;
  onApply: (filter: BankFilter) => void;
  /** Conditions that the caller always applies. They count towards the matches. */
  lockedFilter?: BankFilter;
};

/** Edits a copy of `filter` and shows how many questions it matches before it is applied. */
export function QuestionFilterDrawer({
  isOpen,
  onClose,
  filter,
  onApply,
  lockedFilter,
}: Props): ReactElement {
  const [editedFilter, setEditedFilter] = useState<BankFilter>();
  const shownFilter = editedFilter ?? filter;
  const { data: matchCount } = useQuery({
    ...getQuestionCountQueryOptions(toQuestionFilter({ ...shownFilter, ...lockedFilter })),
    enabled: isOpen,
  });

  function closeDrawer(): void {
    setEditedFilter(undefined);
    onClose();
  }

  function applyFilter(): void {
    onApply(shownFilter);
    closeDrawer();
  }

  return (
    <Drawer
      title="Filters"
      isOpen={isOpen}
      onClose={closeDrawer}
      headerAction={{
        label: 'Clear all',
        onPress: () => setEditedFilter({ search: filter.search }),
      }}
      footer={
        <Button
          label={`Show ${matchCount ? formatQuestionCount(matchCount) : 'questions'}`}
          onPress={applyFilter}
        />
      }
    >
      <QuestionFilterFields
        filter={shownFilter}
        onChange={setEditedFilter}
        lockedFilter={lockedFilter}
      />
    </Drawer>
  );
}
