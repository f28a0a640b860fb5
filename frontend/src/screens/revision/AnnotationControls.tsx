import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { toSelectOptions } from '@/lib/labels';
import { spacing } from '@/theme';

import { NoteEditor } from './NoteEditor';
import { causeLabels } from './revisionLabels';
import { type AnnotationProps, useAnnotationChange } from './useAnnotationChange';

type Props = AnnotationProps & { isMistake: boolean };

/** The cause of a mistake and the note, under a solution. Pressing the chosen cause clears it. */
export function AnnotationControls({ isMistake, ...props }: Props): ReactElement {
  const { shown, change } = useAnnotationChange(props);
  return (
    <>
      {isMistake && (
        <View style={styles.causes}>
          <Text role="heading" variant="header">
            What went wrong in the test?
          </Text>
          <View role="radiogroup" style={styles.chips}>
            {toSelectOptions(causeLabels).map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={shown.cause === value}
                onPress={() => change({ cause: shown.cause === value ? null : value })}
              />
            ))}
          </View>
        </View>
      )}
      <NoteEditor {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  causes: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
