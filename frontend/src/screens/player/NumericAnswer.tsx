import type { ReactElement } from 'react';

import { NumericKeypad, TypedNumber } from '@/components/attempt/NumericKeypad';
import type { PlayerQuestion } from '@/components/attempt/paperLayout';
import { useAttempt } from '@/store/attempts/attemptHooks';
import type { AnswerValue } from '@/store/attempts/localAttempt';
import { applyNumericKey, type NumericKey } from '@/store/attempts/numericInput';

import { changeValue, type Player } from './playerActions';

type Props = { player: Player; question: PlayerQuestion };

function getTypedText(value: AnswerValue | undefined): string {
  return typeof value === 'string' ? value : '';
}

export function NumericAnswer({ player, question }: Props): ReactElement {
  function pressKey(key: NumericKey): void {
    changeValue(player, question, (value) => applyNumericKey(getTypedText(value), key) || null);
  }

  return (
    <NumericKeypad onPressKey={pressKey}>
      <StoredNumber player={player} question={question} />
    </NumericKeypad>
  );
}

/** Selects its own state, so that a key press does not render the keypad again. */
function StoredNumber({ player, question }: Props): ReactElement {
  const text = useAttempt(player.attemptId, ({ answers }) =>
    getTypedText(answers[question.id]?.value),
  );
  return <TypedNumber typedText={text ?? ''} />;
}
