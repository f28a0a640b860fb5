import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { signIn } from '@/api/auth';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { roleLabels } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme';

import { getTestLogin, type TestLoginRole } from './testLogins';

const ROLES: TestLoginRole[] = ['student', 'mentor', 'editor'];

async function signInAsTestUser(role: TestLoginRole): Promise<void> {
  try {
    await signIn(getTestLogin(role));
  } catch (error) {
    showToast(getErrorMessage(error), 'error');
  }
}

export function TestLoginButtons(): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="caption" color="textMuted" align="center">
        Test logins (development only)
      </Text>
      <View style={styles.buttons}>
        {ROLES.map((role) => (
          <Button
            key={role}
            label={roleLabels[role]}
            variant="secondary"
            size="small"
            onPress={() => signInAsTestUser(role)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
