import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { isOfflineError } from '@/api/errors';

import { Banner } from './Banner';
import type { QueryState } from './queryState';

/** Shown above cached data whose refetch failed. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactElement {
  const isOffline = isOfflineError(query.error);
  return (
    <Banner
      tone="warning"
      icon={isOffline ? WifiOff : undefined}
      title={isOffline ? 'You’re offline' : 'Couldn’t refresh'}
      message="Showing what was saved on this phone."
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
