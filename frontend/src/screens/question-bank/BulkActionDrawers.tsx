import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import {
  formatMissingFields,
  formatQuestionCount,
  getQuestionTitle,
} from '@/components/questions/questionWording';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDrawer } from '@/components/ui/ConfirmDrawer';
import { Drawer } from '@/components/ui/Drawer';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';

import { bulkActionWording, formatBulkOutcome } from './bulkActionWording';
import type { BulkAction } from './useBulkAction';

type Props = { bulkAction: BulkAction; matchCount: Schemas['QuestionCount'] | undefined };

/** The confirmation of an action on all matches, and the drafts that it could not publish. */
export function BulkActionDrawers({ bulkAction, matchCount }: Props): ReactElement {
  const { name, openDrawer, isRunning, changedCount, error, result, closeDrawer } = bulkAction;
  const { label, effect } = bulkActionWording[name];

  function openQuestion(id: string): void {
    closeDrawer();
    router.push(`/editor/questions/${id}`);
  }

  return (
    <>
      <ConfirmDrawer
        isOpen={openDrawer === 'confirmation'}
        onClose={closeDrawer}
        title={`${label}: ${matchCount ? formatQuestionCount(matchCount) : 'all matches'}`}
        message={effect}
        confirmLabel={`Yes, ${label.toLowerCase()}`}
        cancelLabel={isRunning ? 'Hide' : 'Cancel'}
        isLoading={isRunning}
        onConfirm={bulkAction.confirmAction}
      >
        {(isRunning || Boolean(error)) && changedCount > 0 && (
          <Banner title={`${formatBulkOutcome(name, changedCount)} so far`} />
        )}
        {error ? <Banner tone="error" title={getErrorMessage(error)} /> : null}
      </ConfirmDrawer>
      {result && (
        <Drawer
          isOpen={openDrawer === 'blocked'}
          onClose={closeDrawer}
          title={formatBulkOutcome('publish', result.changedCount)}
          footer={<Button label="Done" onPress={closeDrawer} />}
        >
          <Text color="textSecondary">
            {formatCount(result.blockedCount, 'draft is', 'drafts are')} incomplete and stayed
            unpublished.
            {result.blockedCount > result.blocked.length &&
              ' The Incomplete filter lists them all.'}
          </Text>
          <RowGroup>
            {result.blocked.map((question) => (
              <ListRow
                key={question.id}
                title={getQuestionTitle(question)}
                subtitle={formatMissingFields(question.missingFields)}
                onPress={() => openQuestion(question.id)}
              />
            ))}
          </RowGroup>
        </Drawer>
      )}
    </>
  );
}
