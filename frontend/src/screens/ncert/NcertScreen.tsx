import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { subjectLabels } from '@/components/questions/questionWording';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { toSelectOptions } from '@/lib/labels';
import { layout, spacing } from '@/theme';

import { BrowseHeader } from './BrowseHeader';
import { ChapterList } from './ChapterList';
import { ncertClassLabels } from './ncertWording';
import { OfflineShortcut } from './OfflineShortcut';
import { SolutionList } from './SolutionList';
import { useLocationParams } from './useLocationParams';

export function NcertScreen(): ReactElement {
  const initialBook = useLocationParams();
  const [classLevel, setClassLevel] = useState(initialBook.classLevel);
  const [subject, setSubject] = useState(initialBook.subject);
  const [search, setSearch] = useState('');
  const book = { classLevel, subject };

  const header = (
    <>
      <BrowseHeader title="NCERT solutions" location={book} />
      <View style={styles.controls}>
        <SearchField placeholder="Search all solutions" onSearch={setSearch} />
        {!search && (
          <SegmentedControl
            options={toSelectOptions(ncertClassLabels)}
            value={classLevel}
            onChange={setClassLevel}
          />
        )}
      </View>
      {!search && (
        <ChipRow options={toSelectOptions(subjectLabels)} value={subject} onChange={setSubject} />
      )}
    </>
  );
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      {search ? (
        <SolutionList
          key={search}
          filter={{ search }}
          empty={
            <EmptyState
              illustration="search"
              title="No solutions match"
              message="Try a chapter’s name, or a few words of the question."
            />
          }
        />
      ) : (
        <ChapterList key={classLevel + subject} book={book} />
      )}
      <OfflineShortcut />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
