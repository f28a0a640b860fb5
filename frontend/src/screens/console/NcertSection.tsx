import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { ConsoleSection } from './ConsoleSection';

export function NcertSection(): ReactElement {
  return (
    <ConsoleSection title="NCERT solutions">
      <RowGroup>
        <ListRow
          icon={BookOpen}
          tone="success"
          title="Browse and write"
          onPress={() => router.push('/ncert')}
        />
        <ListRow
          icon={Upload}
          title="Add from a spreadsheet"
          onPress={() => router.push('/editor/ncert/import')}
        />
      </RowGroup>
    </ConsoleSection>
  );
}
