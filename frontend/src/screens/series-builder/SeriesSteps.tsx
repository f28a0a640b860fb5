import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement } from 'react';

import { Columns } from '@/components/builder/Columns';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { examLabels, kindLabels } from '@/lib/labels';

import { priceSchema, type SeriesStepProps } from './seriesDraft';
import { SeriesFacts } from './SeriesFacts';

export function SeriesDetailsStep({ draft, errors }: SeriesStepProps): ReactElement {
  const { values, updateValues } = draft;
  return (
    <>
      <TextField
        label="Title"
        placeholder="Full Mocks 2027"
        autoCapitalize="words"
        returnKeyType="done"
        value={values.title}
        error={errors.title}
        onChangeText={(title) => updateValues({ title })}
      />
      <Columns
        start={
          <ChipGroup
            label="Exam"
            role="radio"
            labels={examLabels}
            isSelected={(exam) => exam === values.exam}
            onPress={(exam) => updateValues({ exam })}
          />
        }
        end={
          <ChipGroup
            label="Kind of series"
            role="radio"
            labels={kindLabels}
            isSelected={(kind) => kind === values.kind}
            onPress={(kind) => updateValues({ kind })}
          />
        }
      />
    </>
  );
}

export function SeriesPriceStep({ draft, errors }: SeriesStepProps): ReactElement {
  const { values, updateValues } = draft;
  return (
    <Columns
      start={
        <TextField
          label="Price in rupees"
          hint="0 makes the series free."
          icon={IndianRupee}
          inputMode="numeric"
          selectTextOnFocus
          value={values.priceInr}
          error={errors.priceInr}
          onChangeText={(priceInr) => updateValues({ priceInr })}
        />
      }
      end={
        <TextField
          label="Store product id"
          hint="For a paid series: the product that you created, at the same price, in Google Play and the App Store."
          placeholder="full_mocks_2027"
          autoCapitalize="none"
          autoCorrect={false}
          value={values.storeProductId}
          error={errors.storeProductId}
          onChangeText={(storeProductId) => updateValues({ storeProductId })}
        />
      }
    />
  );
}

export function SeriesReviewStep({ draft }: Pick<SeriesStepProps, 'draft'>): ReactElement {
  const { values, updateValues } = draft;
  const series = {
    ...values,
    priceInr: priceSchema.safeParse(values.priceInr).data ?? 0,
    storeProductId: values.storeProductId.trim() || null,
    testCount: values.tests.length,
  };
  return (
    <Columns
      start={<SeriesFacts series={series} />}
      end={
        <>
          <RowGroup>
            <SwitchRow
              title="Published"
              subtitle="Students find it in the catalogue, with its published tests"
              value={values.published ?? false}
              onChange={(published) => updateValues({ published })}
            />
          </RowGroup>
          {values.tests.length > 0 && (
            <RowGroup title="Tests">
              {values.tests.map(({ id, title }, index) => (
                <ListRow key={id} title={`${index + 1}. ${title}`} />
              ))}
            </RowGroup>
          )}
        </>
      }
    />
  );
}
