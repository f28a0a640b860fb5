import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

import { HomeHeader } from './HomeHeader';

export function HomeScreen(): ReactElement {
  return (
    <Screen header={<HomeHeader />} hasTabBar>
      {null}
    </Screen>
  );
}
