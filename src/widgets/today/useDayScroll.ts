import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { DayItem } from './dayItems';
import type { DayNavigation, DaySubject } from './useDayNavigation';

/** Fractions of the viewport's height. A row on the first screen leaves the header in view. */
const ROW_POSITION = 0.7;
const HEADING_POSITION = 0.15;

const isSubjectItem = (item: DayItem, subject: DaySubject | null): boolean => {
  switch (subject?.kind) {
    case 'doses':
      return item.kind === 'actionDose' && subject.doseIds.includes(item.dose.id);
    case 'asNeeded':
      return item.kind === 'heading' && item.title === 'asNeeded';
    case 'limit':
      return item.kind === 'asNeeded'
        ? item.summary.medication.id === subject.medicationId
        : item.kind === 'actionDose' && item.dose.medicationId === subject.medicationId;
    default:
      return false;
  }
};

/** Scrolls to the top each time that the list becomes visible, or else to the subject. */
export const useDayScroll = (items: DayItem[], { visitId, subject }: DayNavigation) => {
  const listRef = useRef<FlashListRef<DayItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const subjectIndex = items.findIndex(item => isSubjectItem(item, subject));
  const hasSubjectItem = subjectIndex >= 0 && isLoaded;

  const scrollToSubject = useEffectEvent(() => {
    if (hasSubjectItem) {
      const viewPosition = subject?.kind === 'asNeeded' ? HEADING_POSITION : ROW_POSITION;
      void listRef.current?.scrollToIndex({ index: subjectIndex, viewPosition, animated: true });
    } else {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  });

  useEffect(() => {
    if (visitId !== null) {
      scrollToSubject();
    }
  }, [visitId, subject, hasSubjectItem]);

  return { listRef, handleListLoad: () => setIsLoaded(true) };
};
