import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, hasErrorCode, isOfflineError } from '@/api/errors';
import { navigateBack } from '@/lib/navigateBack';
import { spacing } from '@/theme';

import { EmptyState } from './EmptyState';
import { isRefusal, type QueryState } from './queryState';

type Props = { query: QueryState<unknown>; skeleton: ReactNode };

/** The content of a query without visible data: its skeleton, refusal or failure. */
export function QueryFallback({ query: { error, refetch }, skeleton }: Props): ReactElement {
  if (!error) {
    return (
      <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }
  if (isRefusal(error)) {
    const isForbidden = error.status === 403;
    return (
      <EmptyState
        illustration={isForbidden ? 'locked' : 'search'}
        title={isForbidden ? 'You can’t open this' : 'Not available'}
        message={getErrorMessage(error)}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  // A read has no form: its request is invalid only when a link holds a malformed parameter.
  const isMalformedLink = hasErrorCode(error, 'validationFailed');
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'No connection' : 'This didn’t load'}
      message={isMalformedLink ? 'The link may be old or mistyped.' : getErrorMessage(error)}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
