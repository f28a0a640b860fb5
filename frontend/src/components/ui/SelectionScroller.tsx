import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SelectOption, SelectProps } from './selectOption';

type Props<Value extends string> = Omit<SelectProps<Value>, 'onChange'> & {
  role: Role;
  renderOption: (option: SelectOption<Value>) => ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  optionStyle?: StyleProp<ViewStyle>;
};

/** A horizontal row of options that scrolls the selected one to its centre. */
export function SelectionScroller<Value extends string>({
  options,
  value,
  role,
  renderOption,
  contentStyle,
  optionStyle,
}: Props<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centerByValue, setCenterByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedCenter = value ? centerByValue[value] : undefined;

  useEffect(() => {
    if (selectedCenter === undefined || viewportWidth === 0) return;
    const x = Math.max(0, selectedCenter - viewportWidth / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, viewportWidth, isMotionReduced]);

  function storeCenter(optionValue: Value, { x, width }: LayoutRectangle): void {
    setCenterByValue((centers) => ({ ...centers, [optionValue]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      role={role}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.scroller}
      contentContainerStyle={contentStyle}
    >
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={(event) => storeCenter(option.value, event.nativeEvent.layout)}
          style={optionStyle}
        >
          {renderOption(option)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
});
