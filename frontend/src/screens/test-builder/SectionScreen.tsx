import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { FieldRow } from '@/components/builder/FieldRow';
import { useDrawerItem } from '@/components/builder/useDrawerItem';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { navigateBack } from '@/lib/navigateBack';

import { FillDrawer } from './FillDrawer';
import { SectionDrawer } from './SectionDrawer';
import { SectionQuestionList } from './SectionQuestionList';
import { getMissingCount, getSectionLabel, type SectionDraft } from './testDraft';
import { TestDraftLoader, type BuilderProps } from './TestDraftLoader';
import { useRouteSection } from './useRouteSection';

/** The questions of one section of a draft. */
export function SectionScreen(): ReactElement {
  return <TestDraftLoader title="Section" component={SectionEditor} />;
}

function SectionEditor({ builder }: BuilderProps): ReactElement {
  const section = useRouteSection(builder);
  const drawer = useDrawerItem<SectionDraft>();
  const editButton = section && (
    <IconButton icon={Pencil} label="Edit section" onPress={() => drawer.openDrawer(section)} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={section ? getSectionLabel(section) : 'Section'}
          trailing={editButton}
        />
      }
      footer={section && <SectionActions builder={builder} section={section} />}
      isScrollable={false}
      isPadded={false}
      isWide
    >
      {section ? (
        <SectionQuestionList builder={builder} section={section} />
      ) : (
        <EmptyState
          illustration="done"
          title="This section was removed"
          action={{ label: 'Back to the test', onPress: navigateBack }}
        />
      )}
      <SectionDrawer builder={builder} drawer={drawer} />
    </Screen>
  );
}

function SectionActions({
  builder,
  section,
}: BuilderProps & { section: SectionDraft }): ReactElement {
  const [isFillOpen, setIsFillOpen] = useState(false);
  const missingCount = getMissingCount(section);
  const pickerUrl = `/editor/tests/${builder.draftId}/pick?sectionKey=${section.key}` as const;
  return (
    <>
      <FieldRow>
        <Button variant="secondary" label="Hand-pick" onPress={() => router.navigate(pickerUrl)} />
        {missingCount > 0 ? (
          <Button label={`Fill ${missingCount}`} onPress={() => setIsFillOpen(true)} />
        ) : (
          <Button label="Done" onPress={navigateBack} />
        )}
      </FieldRow>
      <FillDrawer
        builder={builder}
        sections={[section]}
        isOpen={isFillOpen}
        onClose={() => setIsFillOpen(false)}
      />
    </>
  );
}
