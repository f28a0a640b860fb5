import type { ReactElement } from 'react';

import { PageTitle } from '@/components/ui/PageTitle';
import { useCurrentUser } from '@/store/authStore';

import { ReportsView } from './ReportsView';

export function ReportsScreen(): ReactElement {
  const { targetExam } = useCurrentUser();
  return (
    <ReportsView
      defaultExam={targetExam}
      renderHeader={(filterControls) => <PageTitle title="Reports" trailing={filterControls} />}
      hasTabBar
    />
  );
}
