import { use, useEffect, useRef, type ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { View, type ViewInstance } from 'react-native';

import type { MedicationValues } from '../../features/medications/form/formValues';
import { ScrollRequestContext } from './useFieldScroll';

type ScrollAnchorProps = {
  name: FieldPath<MedicationValues>;
  children: ReactNode;
};

/** Marks the position of the field `name` for `useFieldScroll`. */
export const ScrollAnchor = ({ name, children }: ScrollAnchorProps) => {
  const scrollRequest = use(ScrollRequestContext);
  const anchorRef = useRef<ViewInstance>(null);

  useEffect(() => {
    if (scrollRequest?.name === name && anchorRef.current) {
      scrollRequest.scrollToAnchor(anchorRef.current);
    }
  }, [name, scrollRequest]);

  return <View ref={anchorRef}>{children}</View>;
};
