import type { TestDraft } from './testDraft';

type Phases = Pick<TestDraft, 'durationsMin' | 'sections'>;

function sumMinutes(durationsMin: string[]): number {
  return durationsMin.reduce((sum, text) => sum + (Number(text) || 0), 0);
}

/** Adds a phase that takes half of the last phase's minutes, and its last section if it has two. */
export function splitLastPhase({ durationsMin, sections }: Phases): Phases {
  const lastIndex = durationsMin.length - 1;
  const minutes = sumMinutes(durationsMin.slice(lastIndex));
  const halves = [Math.ceil(minutes / 2), Math.floor(minutes / 2)];
  const movedSection = sections.at(-2)?.phaseIndex === lastIndex ? sections.at(-1) : undefined;
  return {
    durationsMin: [...durationsMin.slice(0, lastIndex), ...halves.map(String)],
    sections: sections.map((section) =>
      section === movedSection ? { ...section, phaseIndex: lastIndex + 1 } : section,
    ),
  };
}

/** Keeps `phaseCount` phases. The last of them takes the minutes and sections of the others. */
export function mergePhases({ durationsMin, sections }: Phases, phaseCount: number): Phases {
  const lastIndex = phaseCount - 1;
  const minutes = sumMinutes(durationsMin.slice(lastIndex));
  return {
    durationsMin: [...durationsMin.slice(0, lastIndex), String(minutes)],
    sections: sections.map((section) => ({
      ...section,
      phaseIndex: Math.min(section.phaseIndex, lastIndex),
    })),
  };
}
