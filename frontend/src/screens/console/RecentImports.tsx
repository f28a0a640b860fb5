import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { getImportListQueryOptions } from '@/api/questionImports';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { ImportRow } from '@/screens/question-import/ImportRow';
import { radii } from '@/theme';

import { ConsoleSection } from './ConsoleSection';

const LISTED_IMPORT_COUNT = 3;

function openImports(): void {
  router.push('/editor/imports');
}

export function RecentImports(): ReactElement {
  const { data, isError, refetch } = useInfiniteQuery(getImportListQueryOptions());
  const imports = data?.pages[0]?.items.slice(0, LISTED_IMPORT_COUNT);

  if (!imports && isError) {
    const action = { label: 'Retry', onPress: refetch };
    return <Banner tone="error" title="Couldn’t load recent imports" action={action} />;
  }
  if (!imports) return <Skeleton height={96} radius={radii.card} />;
  if (imports.length === 0) {
    return (
      <ConsoleSection title="Have questions in a file?">
        <RowGroup>
          <ListRow
            icon={FileUp}
            tone="success"
            title="Import a spreadsheet"
            subtitle="Add thousands at once. Their topics are created for you."
            onPress={openImports}
          />
        </RowGroup>
      </ConsoleSection>
    );
  }
  return (
    <ConsoleSection title="Recent imports" action={{ label: 'All imports', onPress: openImports }}>
      <RowGroup>
        {imports.map((questionImport) => (
          <ImportRow key={questionImport.id} questionImport={questionImport} />
        ))}
      </RowGroup>
    </ConsoleSection>
  );
}
