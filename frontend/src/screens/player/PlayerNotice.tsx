import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WriteFailureBanner } from '@/components/attempt/WriteFailureBanner';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { useAttemptStore } from '@/store/attempts/attemptStore';
import { layout, spacing } from '@/theme';

import type { PaperFiles } from './usePaperFiles';

type Props = { attemptId: string; files: PaperFiles };

function renderFilesNotice(files: PaperFiles): ReactNode {
  const storedCount = Object.keys(files.imageUris).length;
  const progressText = `${storedCount} of ${formatCount(files.imageCount, 'image')}`;
  const retry = { label: 'Retry', onPress: files.retry };
  if (files.hasPaperWriteFailed) {
    return (
      <Banner
        tone="error"
        title="The paper isn’t saved on this phone"
        message="Free up some space, or you will need a connection to reopen it."
        action={retry}
      />
    );
  }
  if (storedCount >= files.imageCount) return null;
  if (files.hasDownloadFailed) {
    return <Banner tone="warning" icon={CloudOff} title={`${progressText} saved`} action={retry} />;
  }
  return (
    <>
      <Text variant="caption" color="textMuted">
        Saving for offline use: {progressText}
      </Text>
      <ProgressBar progress={storedCount / files.imageCount} label="Image download" />
    </>
  );
}

/** The most urgent storage notice. It sits below the question, so it never moves an option. */
export function PlayerNotice({ attemptId, files }: Props): ReactElement | null {
  const hasWriteFailed = useAttemptStore((state) => state.writeFailures[attemptId]);
  const notice = hasWriteFailed ? (
    <WriteFailureBanner attemptId={attemptId} />
  ) : (
    renderFilesNotice(files)
  );
  return notice ? <View style={styles.notice}>{notice}</View> : null;
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
});
