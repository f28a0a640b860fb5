export interface SectionGroup<Section> {
  name: string;
  sections: Section[];
}

/** Consecutive sections with one name, in one phase, share a tab and a row of a summary. */
export function groupSections<Section extends { name: string; phaseIndex: number | null }>(
  sections: Section[],
): SectionGroup<Section>[] {
  const groups: SectionGroup<Section>[] = [];
  sections.forEach((section, index) => {
    const previous = sections[index - 1];
    if (previous?.name !== section.name || previous.phaseIndex !== section.phaseIndex) {
      groups.push({ name: section.name, sections: [] });
    }
    groups.at(-1)?.sections.push(section);
  });
  return groups;
}
