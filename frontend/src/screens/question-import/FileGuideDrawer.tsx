import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

type Props = { isOpen: boolean; onClose: () => void };

const COLUMN_GROUPS: Record<string, Record<string, string>> = {
  'Every row needs': {
    question: 'Put formulas between dollar signs: $v = u + at$',
    'option_a to option_d': 'Leave all four empty for a numeric question',
    answer: 'B or ABD for options. 6, 5.22 to 5.24, or 8 or 6 for numbers',
    'subject, chapter': 'New chapters and topics are created for you',
  },
  Optional: {
    explanation: 'A question without one stays a draft',
    'topic, difficulty, exams, source_year': 'For example Lenses; simple; JEE Main, NEET; 2024',
    type: 'single, multi or numeric. Needed for JEE Advanced',
    image: 'The name of a picture in the same ZIP',
    status: 'Write draft to keep a row unpublished',
  },
};

export function FileGuideDrawer({ isOpen, onClose }: Props): ReactElement {
  return (
    <Drawer isOpen={isOpen} onClose={onClose} title="File guide">
      <Banner
        title="Format the columns as Text first"
        message="Otherwise Excel turns 1/2 into a date. Save as XLSX or CSV UTF-8, up to 200 MB and 1,00,000 rows."
      />
      {Object.entries(COLUMN_GROUPS).map(([title, columns]) => (
        <RowGroup key={title} title={title}>
          {Object.entries(columns).map(([name, hint]) => (
            <ListRow key={name} title={name} subtitle={hint} />
          ))}
        </RowGroup>
      ))}
    </Drawer>
  );
}
