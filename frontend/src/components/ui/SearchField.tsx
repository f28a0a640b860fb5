import debounce from 'lodash.debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  /** Also the accessible name. */
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
  initialText?: string;
};

const DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

export function SearchField({ placeholder, onSearch, initialText = '' }: Props): ReactElement {
  const { colors } = useTheme();
  const [text, setText] = useState(initialText);
  const search = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);

  // A pending search is delivered, not lost, when `onSearch` changes or the field unmounts.
  useEffect(() => () => search.flush(), [search]);

  function changeText(nextText: string): void {
    setText(nextText);
    search(nextText.trim());
    if (nextText === '') search.flush();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon icon={Search} size={20} color="textMuted" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => search.flush()}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {text !== '' && (
        <IconButton variant="plain" icon={X} label="Clear search" onPress={() => changeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
  },
});
