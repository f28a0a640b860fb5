import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getSpokenText } from '@/components/rich-text/richDocument';
import { RichText } from '@/components/rich-text/RichText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { layout, spacing } from '@/theme';

/** The start of a question, which expands to its full text and options. */
export function LinkedQuestionCard({
  question,
}: {
  question: Schemas['LinkedQuestion'];
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, options, glyphs } = question;
  return (
    <Card>
      <PressableScale
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon icon={Link} size={20} color="accentText" />
        <View style={styles.summary}>
          <Text variant="label" color="accentText">
            Linked question
          </Text>
          {!isExpanded && (
            <Text variant="meta" color="textSecondary" numberOfLines={2}>
              {getSpokenText(text)}
            </Text>
          )}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} color="textMuted" />
      </PressableScale>
      {isExpanded && (
        <>
          <RichText document={text} glyphs={glyphs} size="body" />
          {options.map((option, index) => (
            <OptionRow
              key={index}
              index={index}
              state="idle"
              accessibilityText={getSpokenText(option)}
            >
              <RichText document={option} glyphs={glyphs} size="body" />
            </OptionRow>
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
  },
  summary: { flex: 1, gap: 2 },
});
