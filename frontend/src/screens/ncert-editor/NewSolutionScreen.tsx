import type { ReactElement } from 'react';

import { useLocationParams } from '@/screens/ncert/useLocationParams';
import { NEW_DRAFT_ID } from '@/store/draftStore';

import { SolutionEditor } from './SolutionEditor';

export function NewSolutionScreen(): ReactElement {
  const location = useLocationParams();
  return (
    <SolutionEditor id={NEW_DRAFT_ID} initialValues={{ ...location, questionNo: '', body: '' }} />
  );
}
