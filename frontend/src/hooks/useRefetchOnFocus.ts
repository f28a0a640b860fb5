import type { RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches a query whenever its screen gains focus: a tab stays mounted while it is hidden. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => Promise<unknown>): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
