import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, View, type ViewInstance, type ViewProps } from 'react-native';
import { SPACE } from './theme.ts';

/** Scrolls the nearest `Scroll` to one of the views in it. */
export const RevealContext = createContext<(view: ViewInstance) => void>(() => {});

export function Scroll({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactNode {
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const reveal = useCallback((view: ViewInstance) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - SPACE.xxl * 2) }));
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <View ref={content} collapsable={false} style={style}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
