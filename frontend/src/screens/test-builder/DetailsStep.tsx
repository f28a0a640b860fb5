import { useInfiniteQuery } from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { getEditorSeriesListQueryOptions } from '@/api/catalogEditor';
import type { Schemas } from '@/api/types';
import { Columns } from '@/components/builder/Columns';
import { ChipGroup } from '@/components/questions/ChipGroup';
import { PagedChoices } from '@/components/questions/PagedChoices';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import type { SelectOption } from '@/components/ui/selectOption';
import { TextField } from '@/components/ui/TextField';
import { formatCount, formatPrice } from '@/lib/format';
import { examLabels, kindLabels } from '@/lib/labels';

import { getDetailErrors } from './draftProblems';
import type { SeriesChoice, TestDraft } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';

type Props = BuilderProps & { isErrorShown: boolean };

export function DetailsStep({ builder, isErrorShown }: Props): ReactElement {
  const { values, updateValues } = builder;
  const errors = isErrorShown ? getDetailErrors(values) : {};
  return (
    <Columns
      start={
        <>
          <TextField
            label="Title"
            placeholder={`${examLabels[values.exam]} ${kindLabels[values.kind]} Test 1`}
            autoCapitalize="words"
            returnKeyType="done"
            value={values.title}
            error={errors.title}
            onChangeText={(title) => updateValues({ title })}
          />
          <ChipGroup
            label="Kind of test"
            role="radio"
            labels={kindLabels}
            isSelected={(kind) => kind === values.kind}
            onPress={(kind) => updateValues({ kind })}
          />
        </>
      }
      end={<SeriesField builder={builder} errors={errors} />}
    />
  );
}

type FieldProps = BuilderProps & { errors: ReturnType<typeof getDetailErrors> };

function SeriesField({ builder: { values, updateValues }, errors }: FieldProps): ReactElement {
  const { series, exam, kind } = values;
  const [isOpen, setIsOpen] = useState(false);
  const newTitle = `${examLabels[exam]} ${kindLabels[kind]} Tests`;

  function chooseSeries(choice: SeriesChoice): void {
    updateValues({ series: choice });
    setIsOpen(false);
  }

  return (
    <>
      <FieldFrame label="Series" error={errors.series}>
        <RowGroup>
          <ListRow
            icon={Layers}
            title={getSeriesLabel(series)}
            subtitle={series ? 'Tap to change' : undefined}
            onPress={() => setIsOpen(true)}
          />
        </RowGroup>
      </FieldFrame>
      {series?.id === null && (
        <TextField
          label="Name of the new series"
          hint="It is free, and is published with this test. You can set a price later."
          autoCapitalize="words"
          value={series.title}
          error={errors.seriesTitle}
          onChangeText={(title) => updateValues({ series: { ...series, title } })}
        />
      )}
      <Drawer
        title={`${examLabels[exam]} series`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="secondary"
            icon={Plus}
            label="Create a new series"
            onPress={() => chooseSeries({ id: null, title: newTitle, isNew: true })}
          />
        }
      >
        <SeriesChoices draft={values} onChoose={chooseSeries} />
      </Drawer>
    </>
  );
}

function getSeriesLabel(series: SeriesChoice | null): string {
  if (!series) return 'Choose a series';
  return series.id === null ? 'A new series' : series.title;
}

function toOption(series: Schemas['SeriesSummary']): SelectOption<string> {
  const facts = [
    formatCount(series.testCount, 'test'),
    formatPrice(series.priceInr),
    series.published ? 'Published' : 'Draft',
  ];
  return { value: series.id, label: series.title, description: facts.join(' · ') };
}

type ChoicesProps = { draft: TestDraft; onChoose: (choice: SeriesChoice) => void };

function SeriesChoices({ draft, onChoose }: ChoicesProps): ReactElement {
  const [search, setSearch] = useState('');
  const query = useInfiniteQuery(
    getEditorSeriesListQueryOptions({ exam: draft.exam, search: search || undefined }),
  );
  return (
    <>
      <SearchField placeholder="Search series" onSearch={setSearch} />
      <PagedChoices
        query={query}
        toOption={toOption}
        value={draft.series?.id ?? undefined}
        onSelect={({ id, title }) => onChoose({ id, title, isNew: false })}
        emptyMessage={search ? 'No series matches your search.' : 'This exam has no series yet.'}
      />
    </>
  );
}
