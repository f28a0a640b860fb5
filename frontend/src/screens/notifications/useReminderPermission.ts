import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { NOT_PERSISTED } from '@/api/queryClient';
import { getServices } from '@/services';

interface ReminderPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  /** Whether a request from this screen was refused. */
  wasRefused: boolean;
  requestPermission: () => Promise<boolean>;
}

export function useReminderPermission(): ReminderPermission {
  const [wasRefused, setWasRefused] = useState(false);
  const { data: isGranted, refetch } = useQuery({
    ...NOT_PERSISTED,
    queryKey: ['reminderPermission'],
    queryFn: () => getServices().reminderScheduler.hasPermission(),
    // Always stale, so that it is read again on a return from the phone's settings.
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const isAllowed = await getServices().reminderScheduler.requestPermission();
    await refetch();
    setWasRefused(!isAllowed);
    return isAllowed;
  }

  return { isGranted, wasRefused, requestPermission };
}
