import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Drawer } from '@/components/ui/Drawer';
import { PickerTrigger } from '@/components/ui/PickerTrigger';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';
import type { Subject } from '@/lib/labels';
import { layout, spacing } from '@/theme';

import {
  countQuestions,
  getChapterKey,
  listChapters,
  type Chapter,
  type DraftProps,
} from './practiceDraft';

function describeChapters(chapters: Chapter[]): string {
  if (chapters.length > 1) return formatCount(chapters.length, 'chapter');
  return chapters[0]?.chapter ?? 'All chapters';
}

export function ChapterPicker(props: DraftProps): ReactElement {
  const { draft, overview } = props;
  const [isOpen, setIsOpen] = useState(false);
  const subjects = [...new Set(overview.groups.map(({ subject }) => subject))];
  const matchText = formatCount(countQuestions(overview.groups, draft), 'question');
  return (
    <>
      <PickerTrigger
        label="Chapters"
        placeholder="All chapters"
        selectedLabel={describeChapters(draft.chapters)}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <Drawer
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Chapters"
        footer={<Button label={`Done · ${matchText}`} onPress={() => setIsOpen(false)} />}
      >
        {subjects.map((subject) => (
          <SubjectChapters key={subject} subject={subject} {...props} />
        ))}
      </Drawer>
    </>
  );
}

function SubjectChapters(props: DraftProps & { subject: Subject }): ReactElement {
  const { subject, draft, overview, onChange } = props;
  const groups = overview.groups.filter((group) => group.subject === subject);
  const chapters = listChapters(groups);
  const chosenKeys = new Set(draft.chapters.map(getChapterKey));
  const isChosen = (chapter: Chapter): boolean => chosenKeys.has(getChapterKey(chapter));
  const areAllChosen = chapters.every(isChosen);

  function setChosen(changedChapters: Chapter[], isChecked: boolean): void {
    const changedKeys = new Set(changedChapters.map(getChapterKey));
    const others = draft.chapters.filter((chapter) => !changedKeys.has(getChapterKey(chapter)));
    onChange({ chapters: isChecked ? [...others, ...changedChapters] : others });
  }

  return (
    <View>
      <View style={styles.header}>
        <SectionHeader
          title={subject}
          action={{
            label: areAllChosen ? 'Clear' : 'Select all',
            onPress: () => setChosen(chapters, !areAllChosen),
          }}
        />
      </View>
      {chapters.map((chapter) => (
        <View key={getChapterKey(chapter)} style={styles.row}>
          <View style={styles.checkbox}>
            <Checkbox
              label={chapter.chapter}
              isChecked={isChosen(chapter)}
              onChange={(isChecked) => setChosen([chapter], isChecked)}
            />
          </View>
          <Text variant="meta" color="textMuted" isTabular>
            {formatNumber(countQuestions(groups, { ...draft, chapters: [chapter] }))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: layout.touchTarget, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkbox: { flex: 1 },
});
