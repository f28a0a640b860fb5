import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

/** A hint for each column name, under each heading. */
export type ColumnGroups = Record<string, Record<string, string>>;

type Props = { columnGroups: ColumnGroups; isOpen: boolean; onClose: () => void };

export function FileGuideDrawer({ columnGroups, isOpen, onClose }: Props): ReactElement {
  return (
    <Drawer isOpen={isOpen} onClose={onClose} title="File guide">
      <Banner
        title="Format the columns as Text first"
        message="Otherwise Excel turns 1/2 into a date. Save as XLSX or CSV UTF-8, up to 200 MB and 1,00,000 rows."
      />
      {Object.entries(columnGroups).map(([title, columns]) => (
        <RowGroup key={title} title={title}>
          {Object.entries(columns).map(([name, hint]) => (
            <ListRow key={name} title={name} subtitle={hint} />
          ))}
        </RowGroup>
      ))}
    </Drawer>
  );
}
