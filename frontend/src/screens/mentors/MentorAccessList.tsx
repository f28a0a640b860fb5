import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

/** Tells a student what a link reveals, before it is made. */
export function MentorAccessList(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon={Eye}
        tone="accent"
        title="A mentor sees"
        subtitle="Your scores, reports, weak topics, exam, class and the days you practise"
      />
      <ListRow
        icon={EyeOff}
        tone="success"
        title="A mentor never sees"
        subtitle="Your answers, email or friends"
      />
    </RowGroup>
  );
}
