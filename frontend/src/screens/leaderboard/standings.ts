import type { InfiniteData } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { formatNumber } from '@/lib/format';

const PODIUM_SIZE = 3;

export type Entry = Schemas['LeaderboardEntry'];

/** `items` omits the entries on the podium. Entries have no id, so each gets a positional key. */
export type StandingsPage = Omit<Schemas['Leaderboard'], 'items'> & {
  podium: Entry[];
  items: (Entry & { key: string })[];
};

export function splitPodium(
  data: InfiniteData<Schemas['Leaderboard']>,
): InfiniteData<StandingsPage> {
  const pages = data.pages.map((page, pageIndex) => {
    const podiumSize = pageIndex === 0 ? PODIUM_SIZE : 0;
    return {
      ...page,
      podium: page.items.slice(0, podiumSize),
      items: page.items
        .slice(podiumSize)
        .map((entry, index) => ({ ...entry, key: `${pageIndex}:${index}` })),
    };
  });
  return { ...data, pages };
}

export function getEntryName({ isOwn, displayName }: Entry): string {
  return isOwn ? 'You' : displayName;
}

/** The accessible name of an entry: `Rank 2, Kabir, score 281`. */
export function describeEntry(entry: Entry): string {
  const { rank, score } = entry;
  return `Rank ${formatNumber(rank)}, ${getEntryName(entry)}, score ${formatNumber(score)}`;
}

/** `1st`, `2nd`, `11th`, `23rd`. Hermes has no `Intl.PluralRules`. */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
  return `${formatNumber(rank)}${suffix}`;
}
