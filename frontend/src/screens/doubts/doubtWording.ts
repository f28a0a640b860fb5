import type { Schemas } from '@/api/types';
import { formatDate } from '@/lib/format';

export const reportReasonLabels: Record<Schemas['DoubtReportReason'], string> = {
  abuse: 'Rude or unsafe',
  personalDetails: 'Shares personal details',
  spam: 'Spam or selling',
  other: 'Something else',
};

export type PostHeader = Omit<Schemas['DoubtPost'], 'body' | 'isReported'>;

export function getAuthorLabel({ authorName, isOwn }: PostHeader): string {
  return isOwn ? 'You' : (authorName ?? 'Deleted account');
}

/** `Just now`, `5 min ago`, `3 h ago`, and the date from 24 hours on. */
export function formatPostAge(isoTime: string, nowMs: number): string {
  const ageMin = Math.floor((nowMs - Date.parse(isoTime)) / 60_000);
  if (ageMin < 1) return 'Just now';
  if (ageMin < 60) return `${ageMin} min ago`;
  return ageMin < 24 * 60
    ? `${Math.floor(ageMin / 60)} h ago`
    : formatDate(isoTime, new Date(nowMs));
}
