import type { Schemas } from '@/api/types';
import type { ColorName, Tone } from '@/theme';

export type PaceOutcome = 'correct' | 'wrong' | 'skipped';

type PaceClassFacts = { label: string; hint: string; outcome: PaceOutcome; tone: Tone };

export const paceClasses: Record<Schemas['PaceClass'], PaceClassFacts> = {
  onPace: { label: 'On pace', hint: 'Right, in good time', outcome: 'correct', tone: 'success' },
  slowButRight: {
    label: 'Slow but right',
    hint: 'Well over the usual time',
    outcome: 'correct',
    tone: 'info',
  },
  rushed: {
    label: 'Rushed',
    hint: 'Wrong in half the usual time',
    outcome: 'wrong',
    tone: 'warning',
  },
  wrongAfterEffort: {
    label: 'Wrong after effort',
    hint: 'Given time, still wrong',
    outcome: 'wrong',
    tone: 'error',
  },
  stuckThenSkipped: {
    label: 'Stuck, then skipped',
    hint: 'Left after the usual time',
    outcome: 'skipped',
    tone: 'accent',
  },
  skippedQuickly: {
    label: 'Skipped quickly',
    hint: 'Left before the usual time',
    outcome: 'skipped',
    tone: 'neutral',
  },
  notSeen: { label: 'Not seen', hint: 'Never opened', outcome: 'skipped', tone: 'neutral' },
};

export const paceColors: Record<Schemas['PaceClass'], ColorName> = {
  onPace: 'chartGreen',
  slowButRight: 'paletteAnswered',
  rushed: 'chartAmber',
  wrongAfterEffort: 'chartRed',
  stuckThenSkipped: 'accentText',
  skippedQuickly: 'inputBorder',
  notSeen: 'divider',
};
