import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ApiError, getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing, useTheme } from '@/theme';

import type { FileUpload } from './useFileUpload';

type Props = { upload: FileUpload };

/** Chooses a file, and shows its upload and any refusal. */
export function UploadCard({ title, upload }: Props & { title: string }): ReactElement {
  if (upload.isUploading) return <UploadProgress upload={upload} />;
  return (
    <>
      <HeroCard>
        <Text variant="heroTitle" color="onHero">
          {title}
        </Text>
        <Text color="onHeroMuted">
          CSV, Excel, or a ZIP with images. You see a preview before anything is added.
        </Text>
        <Button
          variant="onHero"
          icon={Upload}
          label="Choose a file"
          onPress={upload.pickFile}
          style={styles.button}
        />
      </HeroCard>
      <UploadFailure upload={upload} />
    </>
  );
}

export function UploadFailure({ upload }: Props): ReactElement | null {
  const { error } = upload;
  if (!error) return null;
  const isRefused = error instanceof ApiError && error.status >= 400 && error.status < 500;
  return (
    <Banner
      tone="error"
      title={`Couldn’t ${isRefused ? 'read' : 'send'} ${upload.fileName}`}
      message={describeUploadError(error)}
      action={isRefused ? undefined : { label: 'Retry', onPress: upload.retryUpload }}
    />
  );
}

export function UploadProgress({ upload }: Props): ReactElement {
  const { colors } = useTheme();
  const isSent = upload.progress >= 1;
  return (
    <HeroCard>
      <View style={styles.title}>
        <Text variant="heroTitle" color="onHero" isTabular style={styles.titleText}>
          {isSent ? 'Checking every row' : `Uploading ${Math.floor(upload.progress * 100)}%`}
        </Text>
        {isSent && <ActivityIndicator color={colors.gold} />}
      </View>
      <Text color="onHeroMuted" numberOfLines={1}>
        {upload.fileName}
      </Text>
      <View style={styles.bar}>
        <ProgressBar progress={upload.progress} label="Upload" isOnHero />
      </View>
      <Button variant="onHero" label="Cancel" onPress={upload.cancelUpload} style={styles.button} />
    </HeroCard>
  );
}

/** The wording of a refused file ends with a colon when the server names columns, sheets or a row. */
function describeUploadError(error: unknown): string {
  const message = getErrorMessage(error);
  if (!(error instanceof ApiError) || !message.endsWith(':')) return message;
  return `${message} ${error.fieldErrors.map(({ field }) => field).join(', ')}.`;
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleText: { flex: 1 },
  bar: { paddingVertical: spacing.sm },
});
