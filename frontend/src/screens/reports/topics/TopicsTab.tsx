import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getTopicReportQueryOptions } from '@/api/reports';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { difficultyLabels, difficultyTones } from '@/lib/labels';
import { radii } from '@/theme';

import { ReportTabBody } from '../ReportTabBody';
import type { ReportTabProps } from '../reportTabProps';
import { AccuracyRow } from './AccuracyRow';
import { CoverageCard } from './CoverageCard';
import { SubjectCard } from './SubjectCard';
import { WeakTopicsSection } from './WeakTopicsSection';

export function TopicsTab(props: ReportTabProps): ReactElement {
  const { filter, isReadOnly } = props;
  const query = useQuery(getTopicReportQueryOptions(filter));
  return (
    <ReportTabBody
      {...props}
      query={query}
      isEmpty={({ subjects }) => subjects.length === 0}
      skeleton={
        <>
          <Skeleton height={24} width={140} />
          <SkeletonList rowCount={3} />
          <Skeleton height={280} radius={radii.card} />
        </>
      }
    >
      {({ weakTopics, subjects, difficulties, coverage }) => (
        <>
          <WeakTopicsSection topics={weakTopics} isReadOnly={isReadOnly} />
          <SectionHeader title="Accuracy by subject" />
          {subjects.map((subject) => (
            <SubjectCard key={subject.subject} subject={subject} isReadOnly={isReadOnly} />
          ))}
          <SectionHeader title="Accuracy by difficulty" />
          <Card>
            {difficulties.map(({ difficulty, ...figures }) => (
              <AccuracyRow
                key={difficulty}
                title={difficultyLabels[difficulty]}
                tone={difficultyTones[difficulty]}
                figures={figures}
              />
            ))}
          </Card>
          <SectionHeader title="Syllabus covered" />
          <CoverageCard coverage={coverage} subjects={subjects} />
        </>
      )}
    </ReportTabBody>
  );
}
