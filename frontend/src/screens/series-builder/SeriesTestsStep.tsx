import { useInfiniteQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { getEditorTestListQueryOptions } from '@/api/catalogEditor';
import { moveItem } from '@/components/builder/moveItem';
import { PositionDrawer } from '@/components/builder/PositionDrawer';
import { ReorderableRow } from '@/components/builder/ReorderableRow';
import { useDrawerItem } from '@/components/builder/useDrawerItem';
import { PagedChoices } from '@/components/questions/PagedChoices';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { examLabels } from '@/lib/labels';

import type { SeriesStepProps, SeriesTestDraft } from './seriesDraft';

type Props = Pick<SeriesStepProps, 'draft'>;

export function SeriesTestsStep({ draft }: Props): ReactElement {
  const { tests } = draft.values;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const drawer = useDrawerItem<SeriesTestDraft & { index: number }>();
  const { item } = drawer;

  function moveTest(fromIndex: number, toIndex: number): void {
    draft.updateValues({ tests: moveItem(tests, fromIndex, toIndex) });
  }

  function removeTest(id: string): void {
    draft.updateValues({ tests: tests.filter((test) => test.id !== id) });
    drawer.closeDrawer();
  }

  return (
    <>
      {tests.length === 0 && (
        <EmptyState
          illustration="tests"
          title="No tests yet"
          message="You can build tests for this series once it is saved."
        />
      )}
      {tests.map((test, index) => (
        <ReorderableRow
          key={test.id}
          name={test.title}
          index={index}
          count={tests.length}
          onMove={(toIndex) => moveTest(index, toIndex)}
          onPress={() => drawer.openDrawer({ ...test, index })}
        >
          <Text variant="caption" color="textMuted">
            Test {index + 1}
            {test.movedFrom !== null && ` · Moves here from ${test.movedFrom}`}
          </Text>
          <Text variant="row">{test.title}</Text>
        </ReorderableRow>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label="Move a test here"
        onPress={() => setIsPickerOpen(true)}
      />
      <Drawer
        title={`${examLabels[draft.values.exam]} tests`}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      >
        <TestChoices draft={draft} onDone={() => setIsPickerOpen(false)} />
      </Drawer>
      {item && (
        <PositionDrawer
          title={item.title}
          isOpen={drawer.isOpen}
          onClose={drawer.closeDrawer}
          count={tests.length}
          onMove={(toIndex) => moveTest(item.index, toIndex)}
        >
          {item.movedFrom === null ? (
            <Text color="textSecondary">
              To take this test out, open it and choose another series, or delete it.
            </Text>
          ) : (
            <Button
              variant="outline"
              label="Leave it in its own series"
              onPress={() => removeTest(item.id)}
            />
          )}
        </PositionDrawer>
      )}
    </>
  );
}

function TestChoices({ draft, onDone }: Props & { onDone: () => void }): ReactElement {
  const { exam, tests } = draft.values;
  const [search, setSearch] = useState('');
  const query = useInfiniteQuery(
    getEditorTestListQueryOptions({ exam, search: search || undefined }),
  );
  const isIncluded = (id: string): boolean => tests.some((test) => test.id === id);

  function addTest(test: SeriesTestDraft): void {
    if (!isIncluded(test.id)) draft.updateValues({ tests: [...tests, test] });
    onDone();
  }

  return (
    <>
      <Text variant="meta" color="textSecondary">
        A test belongs to one series. Students who bought its present series lose access to it.
      </Text>
      <SearchField placeholder="Search tests" onSearch={setSearch} />
      <PagedChoices
        query={query}
        value={undefined}
        toOption={({ id, title, seriesTitle }) => ({
          value: id,
          label: title,
          description: isIncluded(id) ? 'Already in this series' : seriesTitle,
        })}
        onSelect={({ id, title, seriesTitle }) => addTest({ id, title, movedFrom: seriesTitle })}
        emptyMessage={search ? 'No test matches your search.' : 'This exam has no tests yet.'}
      />
    </>
  );
}
