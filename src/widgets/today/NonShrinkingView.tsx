import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

type NonShrinkingViewProps = {
  children: ReactNode;
};

/** Keeps its greatest height, so a card does not shrink when wrapped text or buttons are replaced. */
export const NonShrinkingView = ({ children }: NonShrinkingViewProps) => {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      onLayout={event => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
      style={{ minHeight }}
    >
      {children}
    </View>
  );
};
