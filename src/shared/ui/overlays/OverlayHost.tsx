import { noop } from 'es-toolkit';
import { createContext, useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

type OverlayStack = {
  /** The ids of the open overlays that have another one above them. */
  coveredIds: string[];
  /** Returns the function that removes `id` from the stack. */
  pushOverlay: (id: string) => () => void;
};

export const OverlayStackContext = createContext<OverlayStack>({
  coveredIds: [],
  pushOverlay: () => noop,
});

/** Returns the props that hide a view from VoiceOver and TalkBack while `isCovered`. */
export const getCoveredViewProps = (isCovered: boolean) =>
  ({
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
    collapsable: false,
  }) as const;

type OverlayHostProps = {
  children: ReactNode;
};

/** Renders sheets and dialogs above `children`, in the order in which they were opened. */
export const OverlayHost = ({ children }: OverlayHostProps) => {
  const [openIds, setOpenIds] = useState<string[]>([]);

  const pushOverlay = useCallback((id: string) => {
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(openId => openId !== id));
  }, []);
  const stack = useMemo(
    () => ({ coveredIds: openIds.slice(0, -1), pushOverlay }),
    [openIds, pushOverlay],
  );

  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View {...getCoveredViewProps(openIds.length > 0)} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});
