import type { ReactElement } from 'react';

import { FieldRow } from '@/components/builder/FieldRow';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { difficultyLabels, toSelectOptions } from '@/lib/labels';

import { parseMix, type MixFields } from './fillPlan';

const presetLabels = { any: 'Any', easier: 'Easier', balanced: 'Balanced', harder: 'Harder' };
type Preset = keyof typeof presetLabels;

const presetFields: Record<Preset, MixFields | undefined> = {
  any: undefined,
  easier: { simple: '50', intermediate: '40', difficult: '10' },
  balanced: { simple: '30', intermediate: '50', difficult: '20' },
  harder: { simple: '10', intermediate: '40', difficult: '50' },
};

/** Undefined `fields` admit any difficulty. */
type Props = { fields: MixFields | undefined; onChange: (fields: MixFields | undefined) => void };

export function MixField({ fields, onChange }: Props): ReactElement {
  const isValid = !fields || parseMix(fields) !== undefined;
  return (
    <>
      <ChipGroup
        label="Difficulty mix"
        role="radio"
        labels={presetLabels}
        isSelected={(preset) => presetFields[preset] === fields}
        onPress={(preset) => onChange(presetFields[preset])}
      />
      {fields && (
        <FieldRow>
          {toSelectOptions(difficultyLabels).map(({ value, label }) => (
            <TextField
              key={value}
              label={label}
              inputMode="numeric"
              selectTextOnFocus
              value={fields[value]}
              onChangeText={(text) => onChange({ ...fields, [value]: text })}
            />
          ))}
        </FieldRow>
      )}
      {fields && (
        <Text
          role={isValid ? undefined : 'alert'}
          variant="meta"
          color={isValid ? 'textMuted' : 'error'}
        >
          {isValid ? 'Percentages of each section.' : 'The three percentages must add up to 100.'}
        </Text>
      )}
    </>
  );
}
