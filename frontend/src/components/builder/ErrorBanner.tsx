import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';

/** Shows the error of a mutation, or nothing when there is none. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? <Banner tone="error" title={getErrorMessage(error)} /> : null;
}
