import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { setServerErrors } from '@/api/formErrors';
import { reportQuestion } from '@/api/questionQuality';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Drawer } from '@/components/ui/Drawer';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { RadioList } from '@/components/ui/RadioList';
import { formatNumber } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { toSelectOptions } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import { zodResolver } from '@/lib/zodResolver';

import { reportReasonLabels } from './qualityWording';

const MAX_COMMENT_LENGTH = 1000;
const COMMENT_ERROR = `Shorten this to ${formatNumber(MAX_COMMENT_LENGTH)} characters.`;

const reportFormSchema = z.object({
  reason: z.custom<Schemas['QuestionReportReason']>(Boolean, 'Choose what is wrong.'),
  comment: z
    .string()
    .trim()
    .refine((comment) => Array.from(comment).length <= MAX_COMMENT_LENGTH, COMMENT_ERROR),
});

/** The button under a solution, and its drawer. Closing the drawer keeps what was typed. */
export function ReportErrorButton({ questionId }: { questionId: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: { comment: '' } });
  const { errors, isSubmitting } = form.formState;

  const sendReport = form.handleSubmit(async (report) => {
    try {
      await reportQuestion(questionId, report);
      setIsOpen(false);
      form.reset();
      playHaptic('success');
      showToast('Thanks. An editor will check this question.', 'success');
    } catch (error) {
      setServerErrors(form, error, { comment: COMMENT_ERROR });
    }
  });

  const failure = errors.root?.server?.message;
  return (
    <>
      <Button
        variant="ghost"
        size="small"
        icon={TriangleAlert}
        label="Report an error"
        onPress={() => setIsOpen(true)}
      />
      <Drawer
        title="Report an error"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {failure ? <Banner tone="error" title={failure} /> : null}
            <Button label="Send report" isLoading={isSubmitting} onPress={() => sendReport()} />
          </>
        }
      >
        <Controller
          control={form.control}
          name="reason"
          render={({ field, fieldState }) => (
            <FieldFrame label="What is wrong?" error={fieldState.error?.message}>
              <RadioList
                options={toSelectOptions(reportReasonLabels)}
                value={field.value}
                onChange={field.onChange}
              />
            </FieldFrame>
          )}
        />
        <FormTextField
          control={form.control}
          name="comment"
          label="Details (optional)"
          placeholder="What should it be, and why?"
          multiline
          maxCharacterCount={MAX_COMMENT_LENGTH}
        />
      </Drawer>
    </>
  );
}
