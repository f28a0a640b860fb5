import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';

/** Renders one component without the router. */
export function renderWithProviders(element: ReactElement): RenderResult {
  return render(element, { wrapper: AppProviders });
}
