import { Image } from 'expo-image';

import { logger } from '@/lib/logger';
import { deleteOnboardingDraft } from '@/screens/onboarding/onboardingDraftStore';
import { deleteQuestionDrafts } from '@/screens/question-editor/questionDraftStore';
import { deleteBackups } from '@/store/attempts/attemptStorage';
import { removeAttempt, useAttemptStore } from '@/store/attempts/attemptStore';
import { deleteUserDrafts } from '@/store/draftStore';
import { deleteReminderSettings } from '@/store/reminders/reminderSettings';

/** Erases what outlives a sign-out. Other users of the device keep their answers and drafts. */
export async function eraseUserData(userId: string): Promise<void> {
  deleteOnboardingDraft(userId);
  deleteQuestionDrafts(userId);
  deleteReminderSettings(userId);

  const attempts = Object.values(useAttemptStore.getState().attempts);
  const ownAttempts = attempts.filter((attempt) => attempt.userId === userId);
  try {
    await Promise.all([
      ...ownAttempts.map(({ id }) => removeAttempt(id)),
      deleteBackups(),
      deleteUserDrafts(userId),
      Image.clearDiskCache(),
    ]);
  } catch (error) {
    logger.warn('User data cleanup failed', { error });
  }
}
