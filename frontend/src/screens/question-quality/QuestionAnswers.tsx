import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RichText } from '@/components/rich-text/RichText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { questionTypeLabels } from '@/lib/labels';
import { describeKeyChange } from '@/screens/regrade/regradeWording';

import { AnswerDistribution } from './AnswerDistribution';
import { KeyFlagCard } from './KeyFlagCard';
import { StatisticsCard } from './StatisticsCard';

type Props = { question: Schemas['QuestionDetail']; quality: Schemas['QuestionQuality'] };

/** The question as students saw it, with how they answered. */
export function QuestionAnswers({ question, quality }: Props): ReactElement {
  const { id, topic, gradingOverride, glyphs } = question;
  const facts = [
    topic?.name,
    questionTypeLabels[question.type],
    `In ${formatCount(question.testCount, 'test')}`,
  ];
  return (
    <>
      {quality.keyFlag && <KeyFlagCard questionId={id} flag={quality.keyFlag} />}
      {gradingOverride && <Banner title="Regraded" message={describeKeyChange(gradingOverride)} />}
      <Text variant="meta" color="textMuted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <RichText document={question.textDocument} glyphs={glyphs} />
      <AnswerDistribution question={question} statistics={quality.statistics} />
      <StatisticsCard statistics={quality.statistics} />
      <Card>
        <Text role="heading" variant="header">
          Explanation
        </Text>
        <RichText size="body" document={question.explanationDocument} glyphs={glyphs} />
      </Card>
    </>
  );
}
