import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { acceptFriendRequest, declineFriendRequest } from '@/api/friends';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme';

type Props = { request: Schemas['Friendship'] };

function showOutcome(answer: Promise<void>, successMessage: string): Promise<void> {
  return answer.then(
    () => showToast(successMessage, 'success'),
    (error: unknown) => showToast(getErrorMessage(error), 'error'),
  );
}

export function FriendRequestCard({ request }: Props): ReactElement {
  const { id, displayName, updatedAt } = request;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={`Asked on ${formatDate(updatedAt)}`}
      />
      <View style={styles.actions}>
        <Button
          variant="outline"
          size="small"
          label="Decline"
          accessibilityLabel={`Decline ${displayName}`}
          onPress={() => showOutcome(declineFriendRequest(id), 'Request declined')}
          style={styles.action}
        />
        <Button
          size="small"
          label="Accept"
          accessibilityLabel={`Accept ${displayName}`}
          onPress={() => showOutcome(acceptFriendRequest(id), `You and ${displayName} are friends`)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, marginBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
