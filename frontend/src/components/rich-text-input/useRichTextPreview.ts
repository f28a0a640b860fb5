import { useQuery } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import { getPreviewQueryOptions } from '@/api/richText';
import type { GlyphTable, RichDocument } from '@/components/rich-text/richDocument';

import { getFormulaErrorMessage } from './formulaErrorWording';

const DEBOUNCE_MS = 450;

export interface RichTextPreviewState {
  /** The latest result, which lags the source while it is being typed. */
  content?: { document: RichDocument; glyphs: GlyphTable };
  formulaError?: string;
  hasFailed: boolean;
  retry: () => void;
}

/** Typesets `source` on the server once typing pauses. An empty source sends no request. */
export function useRichTextPreview(source: string): RichTextPreviewState {
  const currentSource = source.trim();
  const [debouncedSource, setDebouncedSource] = useState(currentSource);
  const updateSource = useMemo(() => debounce(setDebouncedSource, DEBOUNCE_MS), []);
  useEffect(() => {
    updateSource(currentSource);
    return updateSource.cancel;
  }, [currentSource, updateSource]);

  const isEnabled = currentSource !== '' && debouncedSource !== '';
  const query = useQuery({ ...getPreviewQueryOptions(debouncedSource), enabled: isEnabled });
  const data = isEnabled ? query.data : undefined;
  const result = data?.results[0];
  const firstError = result?.errors[0];
  return {
    content: data && result && { document: result.document, glyphs: data.glyphs },
    formulaError: firstError && getFormulaErrorMessage(firstError),
    hasFailed: isEnabled && query.isError,
    retry: () => void query.refetch(),
  };
}
