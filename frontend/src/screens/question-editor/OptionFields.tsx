import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RichTextInput } from '@/components/rich-text-input/RichTextInput';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { getOptionLetter } from '@/lib/labels';
import { layout, radii, spacing, useTheme } from '@/theme';

import { toggleCorrectOption } from './questionValues';
import type { QuestionForm } from './useQuestionForm';

type Props = { form: QuestionForm; isKeyLocked: boolean; preview: 'document' | 'errors' };

export function OptionFields({ form, isKeyLocked, preview }: Props): ReactElement {
  const { fieldErrors, changeValues } = form;
  const { values } = form.draft;

  function changeOption(index: number, source: string): void {
    changeValues({
      options: values.options.map((option, optionIndex) =>
        optionIndex === index ? source : option,
      ),
    });
  }

  return (
    <>
      {values.options.map((option, index) => {
        const label = `Option ${getOptionLetter(index)}`;
        const isCorrect = values.correctOptions.includes(index);
        const missingError = option.trim() === '' ? fieldErrors.options : undefined;
        return (
          <RichTextInput
            key={index}
            isCompact
            label={label}
            value={option}
            onChange={(source) => changeOption(index, source)}
            error={fieldErrors[`options.${index}`] ?? missingError}
            preview={preview}
            trailing={
              (isCorrect || !isKeyLocked) && (
                <KeyToggle
                  label={`${label} is correct`}
                  isMultiple={values.type === 'multiMCQ'}
                  isChecked={isCorrect}
                  isDisabled={isKeyLocked}
                  onPress={() =>
                    changeValues({ correctOptions: toggleCorrectOption(values, index) })
                  }
                />
              )
            }
          />
        );
      })}
      {values.correctOptions.length === 0 && (
        <Text variant="meta" color={fieldErrors.correctOptions ? 'error' : 'textMuted'}>
          {values.type === 'multiMCQ'
            ? 'Tap the box beside each correct option.'
            : 'Tap the circle beside the correct option.'}
        </Text>
      )}
    </>
  );
}

type KeyToggleProps = {
  label: string;
  isMultiple: boolean;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

function KeyToggle({
  label,
  isMultiple,
  isChecked,
  isDisabled,
  onPress,
}: KeyToggleProps): ReactElement {
  const { tones } = useTheme();
  const [uncheckedIcon, checkedIcon] = isMultiple ? [Square, SquareCheck] : [Circle, CircleCheck];
  return (
    <PressableScale
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      haptic
      onPress={() => onPress()}
      style={[styles.toggle, isChecked && { backgroundColor: tones.success.tint }]}
    >
      {isChecked && (
        <Text variant="label" tone="success">
          Correct
        </Text>
      )}
      <Icon
        icon={isChecked ? checkedIcon : uncheckedIcon}
        color={isChecked ? 'success' : 'inputBorder'}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    marginRight: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
  },
});
