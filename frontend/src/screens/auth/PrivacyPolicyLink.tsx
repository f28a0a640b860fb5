import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/TextLink';
import { openLink } from '@/lib/openLink';
import { getServices } from '@/services';
import { spacing } from '@/theme';

export function PrivacyPolicyLink(): ReactElement | null {
  const { privacyUrl } = getServices().supportLinks;
  if (!privacyUrl) return null;
  return (
    <View style={styles.container}>
      <TextLink label="Privacy policy" onPress={() => openLink(privacyUrl)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: spacing.md },
});
