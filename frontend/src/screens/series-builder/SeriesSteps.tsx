import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Columns } from '@/components/builder/Columns';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { examLabels, kindLabels } from '@/lib/labels';

import { BuyerWarning } from './BuyerWarning';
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
          hint="For a paid series: its product in Google Play and the App Store. Leave it empty to be given an id."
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

type ReviewProps = Pick<SeriesStepProps, 'draft'> & {
  savedSeries: Schemas['SeriesDetail'] | undefined;
};

export function SeriesReviewStep({ draft, savedSeries }: ReviewProps): ReactElement {
  const { values, updateValues } = draft;
  const series = {
    ...values,
    priceInr: priceSchema.safeParse(values.priceInr).data ?? 0,
    testCount: values.tests.length,
  };
  const defaultProductId = savedSeries?.storeProductId === null ? savedSeries.productId : null;
  const productId = values.storeProductId.trim() || defaultProductId;
  const isOnSale = savedSeries?.published === true && savedSeries.priceInr > 0;
  return (
    <Columns
      start={<SeriesFacts series={series} productId={productId} />}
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
          {isOnSale && !values.published && <BuyerWarning />}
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
