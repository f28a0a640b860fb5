import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { fillSections } from '@/api/testBuilder';
import { ErrorBanner } from '@/components/builder/ErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';

import { ChapterField } from './ChapterField';
import {
  applyFill,
  listShortfalls,
  parseMix,
  toFillSection,
  type Chapter,
  type MixFields,
} from './fillPlan';
import { MixField } from './MixField';
import { getMissingCount, listQuestionIds, type SectionDraft } from './testDraft';
import type { BuilderProps } from './TestDraftLoader';

type Props = BuilderProps & { sections: SectionDraft[]; isOpen: boolean; onClose: () => void };

/** Fills what `sections` lack. After a shortfall it stays open, to try again with wider criteria. */
export function FillDrawer({ builder, sections, isOpen, onClose }: Props): ReactElement {
  const { exam, sections: allSections } = builder.values;
  const [chapters, setChapters] = useState<Chapter[]>([]);
  const [mixFields, setMixFields] = useState<MixFields>();
  const mix = mixFields && parseMix(mixFields);
  const openSections = sections.filter((section) => getMissingCount(section) > 0);
  const missingCount = openSections.reduce((sum, section) => sum + getMissingCount(section), 0);

  const fill = useMutation({
    mutationFn: async () => {
      const result = await fillSections({
        exam,
        sections: openSections.map((section) => toFillSection(section, chapters, mix)),
        excludedQuestionIds: listQuestionIds(allSections),
      });
      builder.updateValues({ sections: applyFill(allSections, openSections, result.sections) });
      return listShortfalls(openSections, result.sections);
    },
    onSuccess: (shortfalls) => {
      playHaptic(shortfalls.length === 0 ? 'success' : 'error');
      if (shortfalls.length === 0) onClose();
    },
  });

  function closeDrawer(): void {
    // The response is applied to the sections as they were sent, so they must not change meanwhile.
    if (fill.isPending) return;
    fill.reset();
    onClose();
  }

  return (
    <Drawer
      title="Fill from the bank"
      isOpen={isOpen}
      onClose={closeDrawer}
      footer={
        <>
          <ErrorBanner error={fill.error} />
          <ShortfallBanner shortfalls={fill.data ?? []} />
          <Button
            label={missingCount > 0 ? `Add ${formatCount(missingCount, 'question')}` : 'Added'}
            isDisabled={missingCount === 0 || (mixFields !== undefined && !mix)}
            isLoading={fill.isPending}
            onPress={() => fill.mutate()}
          />
        </>
      }
    >
      <Text variant="meta" color="textSecondary">
        Picks published questions at random, unused ones first. Questions that are open for practice
        are left out.
      </Text>
      <MixField fields={mixFields} onChange={setMixFields} />
      <ChapterField exam={exam} sections={sections} chapters={chapters} onChange={setChapters} />
    </Drawer>
  );
}

const MAX_LISTED_SHORTFALL_COUNT = 3;

function ShortfallBanner({ shortfalls }: { shortfalls: string[] }): ReactElement | null {
  if (shortfalls.length === 0) return null;
  const lines = shortfalls.slice(0, MAX_LISTED_SHORTFALL_COUNT);
  if (shortfalls.length > lines.length) lines.push(`and ${shortfalls.length - lines.length} more`);
  return (
    <Banner tone="warning" title="Too few match. Widen your choice." message={lines.join('\n')} />
  );
}
