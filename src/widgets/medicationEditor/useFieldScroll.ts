import { createContext, useMemo, useRef, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { MedicationValues } from '../../features/medications/form/formValues';
import { spacing } from '../../shared/theme/tokens';

type ScrollRequest = {
  name: FieldPath<MedicationValues>;
  /** Scrolls to `anchor` and ends the request. */
  scrollToAnchor: (anchor: ViewInstance) => void;
};

export const ScrollRequestContext = createContext<ScrollRequest | null>(null);

/**
 * Scrolls to the `ScrollAnchor` of a field. The request stays pending until that anchor is
 * mounted, so it also reaches a field in a section that is about to expand.
 */
export const useFieldScroll = () => {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [name, setName] = useState<ScrollRequest['name'] | null>(null);

  const scrollRequest = useMemo(() => {
    const scrollToAnchor = (anchor: ViewInstance) => {
      if (contentRef.current) {
        anchor.measureLayout(contentRef.current, (_, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.xl) }),
        );
      }
      setName(null);
    };
    return name === null ? null : { name, scrollToAnchor };
  }, [name]);

  return { scrollRef, contentRef, scrollRequest, scrollToField: setName };
};
