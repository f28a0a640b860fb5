import { useLocalSearchParams } from 'expo-router';

import type { NcertLocation } from '@/api/ncert';
import { subjectLabels } from '@/components/questions/questionWording';
import { parseLabelKey } from '@/lib/labels';
import { useCurrentUser } from '@/store/authStore';

import { ncertClassLabels } from './ncertWording';

/** Reads the route's location. It defaults to Physics in the user's class; a dropper gets XII. */
export function useLocationParams(): Omit<NcertLocation, 'questionNo'> {
  const params = useLocalSearchParams<Partial<Record<keyof NcertLocation, string>>>();
  const { classLevel } = useCurrentUser();
  const defaultClass = classLevel === 'XII' || classLevel === 'dropper' ? 'XII' : 'XI';
  return {
    classLevel: parseLabelKey(ncertClassLabels, params.classLevel) ?? defaultClass,
    subject: parseLabelKey(subjectLabels, params.subject) ?? 'Physics',
    chapter: params.chapter ?? '',
    exercise: params.exercise ?? '',
  };
}
