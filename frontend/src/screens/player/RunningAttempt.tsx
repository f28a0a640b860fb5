import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { ImageSourceContext } from '@/components/rich-text/ImageSourceContext';
import { usePaper } from '@/store/attempts/attemptHooks';
import { updateAttempt } from '@/store/attempts/attemptStore';
import { usePaperDownload } from '@/store/attempts/paperDownloads';

import { createPaperLayout } from '@/components/attempt/paperLayout';
import { PlayerFallback } from './PlayerFallback';
import { PlayerView } from './PlayerView';

/** Opens the player as soon as the paper arrives. Its images download in the background. */
export function RunningAttempt({ attemptId }: { attemptId: string }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const query = usePaper(attemptId);
  if (!query.data) return <PlayerFallback query={query} />;
  return <PaperPlayer attemptId={attemptId} paper={query.data.paper} />;
}

type Props = { attemptId: string; paper: Schemas['Paper'] };

function PaperPlayer({ attemptId, paper }: Props): ReactElement {
  // Effects depend on the identity of the player and of its questions.
  const player = useMemo(
    () => ({ attemptId, layout: createPaperLayout(paper) }),
    [attemptId, paper],
  );
  const imageUris = usePaperDownload(attemptId, (download) => download.imageUris);
  const getImageUri = useCallback((url: string) => imageUris[url], [imageUris]);

  const questionCount = player.layout.questions.length;
  useEffect(() => {
    updateAttempt(attemptId, (attempt) => ({ ...attempt, questionCount }));
  }, [attemptId, questionCount]);

  return (
    <ImageSourceContext value={getImageUri}>
      <PlayerView player={player} />
    </ImageSourceContext>
  );
}
