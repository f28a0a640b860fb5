import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { updateAnnotation } from '@/api/revision';
import type { Schemas } from '@/api/types';
import { showToast } from '@/lib/toast';

export type AnnotationProps = {
  annotation: Schemas['Annotation'];
  /** For an `annotation` that does not come from the query cache. */
  onSaved?: (annotation: Schemas['Annotation']) => void;
};

type AnnotationChange = {
  shown: Schemas['Annotation'];
  change: (fields: Schemas['AnnotationChange']) => void;
};

/** Shows a change at once, and withdraws it with a toast when it cannot be saved. */
export function useAnnotationChange({ annotation, onSaved }: AnnotationProps): AnnotationChange {
  const { mutate, isPending, variables } = useMutation({
    // Changes with one scope are sent in order.
    scope: { id: `annotation:${annotation.questionId}` },
    mutationFn: (fields: Schemas['AnnotationChange']) =>
      updateAnnotation(annotation.questionId, fields),
    onSuccess: (saved) => onSaved?.(saved),
    onError: (error) => showToast(`Not saved. ${getErrorMessage(error)}`, 'error'),
  });
  return { shown: isPending ? { ...annotation, ...variables } : annotation, change: mutate };
}
