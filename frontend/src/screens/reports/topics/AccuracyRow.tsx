import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import { BarRow } from '@/components/charts/BarRow';
import { WeakBadge } from '@/components/reports/WeakBadge';
import { Icon } from '@/components/ui/Icon';
import { formatNumber, formatPercent } from '@/lib/format';
import type { Tone } from '@/theme';

type Props = {
  title: string;
  figures: Pick<Schemas['ChapterAccuracy'], 'accuracy' | 'correctCount' | 'answeredCount'>;
  tone: Tone;
  /** The text of the weak flag; absent for no flag. */
  weakLabel?: string;
  leading?: ReactNode;
  /** Present on a row that expands. */
  isExpanded?: boolean;
  onPress?: () => void;
};

export function AccuracyRow({ figures, weakLabel, ...rowProps }: Props): ReactElement {
  const { accuracy, correctCount, answeredCount } = figures;
  const { isExpanded } = rowProps;
  return (
    <BarRow
      {...rowProps}
      share={accuracy ?? 0}
      valueText={formatPercent(accuracy)}
      detail={
        accuracy === null
          ? 'No answers'
          : `${formatNumber(correctCount)} of ${formatNumber(answeredCount)} correct`
      }
      badge={weakLabel !== undefined && <WeakBadge label={weakLabel} />}
      badgeText={weakLabel}
      trailing={
        isExpanded !== undefined && (
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} color="textMuted" />
        )
      }
    />
  );
}
