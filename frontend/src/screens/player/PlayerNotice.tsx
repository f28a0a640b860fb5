import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WriteFailureBanner } from '@/components/attempt/WriteFailureBanner';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { useAttemptStore } from '@/store/attempts/attemptStore';
import {
  retryPaperDownload,
  usePaperDownload,
  type PaperDownload,
} from '@/store/attempts/paperDownloads';
import { layout, spacing } from '@/theme';

type Props = { attemptId: string; imageCount: number };

function renderFilesNotice({ attemptId, imageCount }: Props, download: PaperDownload): ReactNode {
  const storedCount = Object.keys(download.imageUris).length;
  const progressText = `${storedCount} of ${formatCount(imageCount, 'image')}`;
  const retry = { label: 'Retry', onPress: () => retryPaperDownload(attemptId) };
  const hasFailed = download.failureCount > 0;
  if (hasFailed && download.step === 'paper') {
    return (
      <Banner
        tone="error"
        title="The paper isn’t saved on this phone"
        message="Free up some space, or you will need a connection to reopen it."
        action={retry}
      />
    );
  }
  if (storedCount >= imageCount) return null;
  if (hasFailed) {
    return <Banner tone="warning" icon={CloudOff} title={`${progressText} saved`} action={retry} />;
  }
  return (
    <>
      <Text variant="caption" color="textMuted">
        Saving for offline use: {progressText}
      </Text>
      <ProgressBar progress={storedCount / imageCount} label="Image download" />
    </>
  );
}

/** The most urgent storage notice. It sits below the question, so it never moves an option. */
export function PlayerNotice(props: Props): ReactElement | null {
  const { attemptId } = props;
  const download = usePaperDownload(attemptId, (state) => state);
  const hasWriteFailed = useAttemptStore((state) => state.writeFailures[attemptId]);
  const notice = hasWriteFailed ? (
    <WriteFailureBanner attemptId={attemptId} />
  ) : (
    renderFilesNotice(props, download)
  );
  return notice ? <View style={styles.notice}>{notice}</View> : null;
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
});
