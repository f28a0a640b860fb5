import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Columns } from '@/components/builder/Columns';
import type { DrawerItem } from '@/components/builder/useDrawerItem';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatCount } from '@/lib/format';

import { QuestionWarnings } from './QuestionWarnings';
import { SchemeSummary } from './SchemeSummary';
import { getMissingCount, getSectionLabel } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';
import { TestFacts } from './TestFacts';
import { useSelectionReview } from './useSelectionReview';
import type { WarningCode } from './warningWording';

type Props = BuilderProps & { warningDrawer: DrawerItem<WarningCode> };

export function ReviewStep({ builder, warningDrawer }: Props): ReactElement {
  const { values, draftId } = builder;
  const { data: review, error, refetch } = useSelectionReview(builder);
  const shortSections = values.sections.filter((section) => getMissingCount(section) > 0);

  return (
    <Columns
      start={
        <>
          <TestFacts draft={values} questions={review?.questions ?? []} />
          {error ? (
            <Banner
              tone="warning"
              title="The questions could not be checked"
              action={{ label: 'Retry', onPress: refetch }}
            />
          ) : null}
          {shortSections.length > 0 && (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              title={`${formatCount(shortSections.length, 'section')} shorter than planned`}
              message={shortSections.map(getSectionLabel).join('\n')}
            />
          )}
          {review && (
            <QuestionWarnings sections={values.sections} review={review} drawer={warningDrawer} />
          )}
          <RowGroup>
            <ListRow
              icon={Eye}
              title="Preview as a student"
              onPress={() => router.navigate(`/editor/tests/${draftId}/preview`)}
            />
          </RowGroup>
        </>
      }
      end={<SchemeSummary draft={values} isActual />}
    />
  );
}
