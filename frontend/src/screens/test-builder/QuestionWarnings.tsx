import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useDrawerItem, type DrawerItem } from '@/components/builder/useDrawerItem';
import { formatMissingFields, getQuestionTitle } from '@/components/questions/questionWording';
import { Banner } from '@/components/ui/Banner';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { spacing } from '@/theme';

import { PublishQuestionsButton } from './PublishQuestionsButton';
import { listQuestionIds } from './testDraft';
import { warningWording, type WarningCode } from './warningWording';

type Props = {
  sections: { questionIds: string[] }[];
  review: Schemas['SelectionReview'];
  /** Pass one to open the list from outside, as a refused publication does. */
  drawer?: DrawerItem<WarningCode>;
};

type FlaggedQuestion = { number: number; question: Schemas['Question'] };

/** Lists in paper order, and ignores warnings about questions that `sections` do not have. */
function listFlaggedQuestions({ sections, review }: Props, code: WarningCode): FlaggedQuestion[] {
  const flaggedIds = new Set(
    review.warnings.filter((warning) => warning.code === code).map(({ questionId }) => questionId),
  );
  return listQuestionIds(sections).flatMap((id, index) => {
    const question = flaggedIds.has(id) && review.questions.find((item) => item.id === id);
    return question ? [{ number: index + 1, question }] : [];
  });
}

/** One banner for each kind of warning. Each opens the list of its questions. */
export function QuestionWarnings(props: Props): ReactElement | null {
  const ownDrawer = useDrawerItem<WarningCode>();
  const { item: openCode, isOpen, openDrawer, closeDrawer } = props.drawer ?? ownDrawer;
  const groups = (Object.keys(warningWording) as WarningCode[])
    .map((code) => ({ code, count: listFlaggedQuestions(props, code).length }))
    .filter(({ count }) => count > 0);
  if (groups.length === 0) return null;
  const listedQuestions = openCode ? listFlaggedQuestions(props, openCode) : [];

  function editQuestion(id: string): void {
    closeDrawer();
    router.navigate(`/editor/questions/${id}`);
  }

  return (
    <View style={styles.list}>
      {groups.map(({ code, count }) => (
        <Banner
          key={code}
          tone="warning"
          icon={TriangleAlert}
          title={`${formatCount(count, 'question')} ${warningWording[code].summary}`}
          onPress={() => openDrawer(code)}
        />
      ))}
      {openCode && (
        <Drawer
          title={warningWording[openCode].title}
          isOpen={isOpen}
          onClose={closeDrawer}
          footer={
            openCode === 'draft' && (
              <PublishQuestionsButton
                questionIds={listedQuestions.map(({ question }) => question.id)}
                onAllPublished={closeDrawer}
              />
            )
          }
        >
          <Text color="textSecondary">{warningWording[openCode].explanation}</Text>
          <RowGroup>
            {listedQuestions.map(({ number, question }) => (
              <ListRow
                key={question.id}
                title={`Question ${number}`}
                subtitle={getQuestionTitle(question)}
                value={
                  question.missingFields.length > 0
                    ? formatMissingFields(question.missingFields)
                    : undefined
                }
                onPress={() => editQuestion(question.id)}
              />
            ))}
          </RowGroup>
        </Drawer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
