import type { ReactElement } from 'react';

import { FakeGoogleChooser } from './fakeGoogleSignIn';
import { TestLoginButtons } from './TestLoginButtons';

export function DevSignInOptions(): ReactElement {
  return (
    <>
      <TestLoginButtons />
      <FakeGoogleChooser />
    </>
  );
}
