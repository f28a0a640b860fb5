import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useMemo, type ReactElement } from 'react';

import { ImageSourceContext } from '@/components/rich-text/ImageSourceContext';
import { usePaper } from '@/store/attempts/attemptHooks';
import { updateAttempt } from '@/store/attempts/attemptStore';
import type { LoadedPaper } from '@/store/attempts/paperFiles';

import { createPaperLayout } from '@/components/attempt/paperLayout';
import { PlayerFallback } from './PlayerFallback';
import { PlayerNotice } from './PlayerNotice';
import { PlayerView } from './PlayerView';
import { usePaperFiles } from './usePaperFiles';

/** Opens the player as soon as the paper arrives. Its images download in the background. */
export function RunningAttempt({ attemptId }: { attemptId: string }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const query = usePaper(attemptId);
  if (!query.data) return <PlayerFallback query={query} />;
  return <PaperPlayer attemptId={attemptId} loadedPaper={query.data} />;
}

type Props = { attemptId: string; loadedPaper: LoadedPaper };

function PaperPlayer({ attemptId, loadedPaper }: Props): ReactElement {
  const { paper } = loadedPaper;
  // Effects depend on the identity of the player and of its questions.
  const player = useMemo(
    () => ({ attemptId, layout: createPaperLayout(paper) }),
    [attemptId, paper],
  );
  const files = usePaperFiles(attemptId, loadedPaper);
  const { imageUris } = files;
  const getImageUri = useCallback((url: string) => imageUris[url], [imageUris]);

  const questionCount = player.layout.questions.length;
  useEffect(() => {
    updateAttempt(attemptId, (attempt) => ({ ...attempt, questionCount }));
  }, [attemptId, questionCount]);

  return (
    <ImageSourceContext value={getImageUri}>
      <PlayerView player={player} notice={<PlayerNotice attemptId={attemptId} files={files} />} />
    </ImageSourceContext>
  );
}
