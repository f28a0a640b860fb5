import { useLocalSearchParams } from 'expo-router';

import type { SectionDraft } from './testDraft';
import type { TestBuilder } from './TestDraftLoader';

/** Returns the draft's section that the route's `sectionKey` names. */
export function useRouteSection(builder: TestBuilder): SectionDraft | undefined {
  const { sectionKey } = useLocalSearchParams<{ sectionKey?: string }>();
  return builder.values.sections.find(({ key }) => String(key) === sectionKey);
}
