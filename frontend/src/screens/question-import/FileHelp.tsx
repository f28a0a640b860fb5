import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme';

import { type ColumnGroups, FileGuideDrawer } from './FileGuideDrawer';
import { saveFile } from './saveFile';

type Props = { columnGroups: ColumnGroups; saveTemplate: () => Promise<void> };

/** The template and the guide of one file format. */
export function FileHelp({ columnGroups, saveTemplate }: Props): ReactElement {
  const [isGuideOpen, setGuideOpen] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={Download}
        label="Template"
        onPress={() => saveFile(saveTemplate)}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon={BookOpen}
        label="File guide"
        onPress={() => setGuideOpen(true)}
        style={styles.action}
      />
      <FileGuideDrawer
        columnGroups={columnGroups}
        isOpen={isGuideOpen}
        onClose={() => setGuideOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
