import SaveOff from 'lucide-react-native/icons/save-off';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import type { IconComponent } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatCount, formatSignedNumber } from '@/lib/format';

type Habit = {
  key: 'rightToWrong' | 'wrongToRight' | 'unsaved';
  title: string;
  icon: IconComponent;
};

const habits: Habit[] = [
  { key: 'rightToWrong', title: 'Right to wrong', icon: TrendingDown },
  { key: 'wrongToRight', title: 'Wrong to right', icon: TrendingUp },
  { key: 'unsaved', title: 'Left without Save & Next', icon: SaveOff },
];

export function HabitsCard({ figures }: { figures: Schemas['StrategyFigures'] }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="header">
        Changed and unsaved answers
      </Text>
      <View>
        {habits.map((habit) => (
          <HabitRow key={habit.key} habit={habit} total={figures[habit.key]} />
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        Kasoti counts an answer that is left without Save & Next. The real exam drops it, along with
        its marks.
      </Text>
    </Card>
  );
}

function HabitRow({ habit, total }: { habit: Habit; total: Schemas['HabitTotal'] }): ReactElement {
  const isGain = habit.key === 'wrongToRight';
  const activeTone = isGain ? 'success' : 'error';
  const tone = total.marks > 0 ? activeTone : 'neutral';
  const answers = formatCount(total.questionCount, 'answer');
  const marks = formatSignedNumber(isGain ? total.marks : -total.marks);
  return (
    <View accessible aria-label={`${habit.title}: ${answers}, ${marks} marks`}>
      <ListRow
        icon={habit.icon}
        tone={tone}
        title={habit.title}
        subtitle={answers}
        trailing={
          <Text variant="row" tone={tone} isTabular>
            {marks}
          </Text>
        }
      />
    </View>
  );
}
