import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { DayItem } from './dayItems';
import type { DaySubject } from './useDayNavigation';
import { useVisibilityChange } from './useVisibilityChange';

/** Fractions of the viewport's height. A row on the first screen leaves the header in view. */
const ROW_POSITION = 0.7;
const HEADING_POSITION = 0.15;

const isSubjectItem = (item: DayItem, subject: DaySubject | null): boolean => {
  switch (subject?.kind) {
    case 'doses':
      return item.kind === 'actionDose' && subject.doseIds.includes(item.dose.id);
    case 'asNeeded':
      return item.kind === 'heading' && item.title === 'asNeeded';
    case 'missedYesterday':
      return item.kind === 'groupHeader' && item.status === 'missed';
    case 'limit':
      return item.kind === 'asNeeded'
        ? item.summary.medication.id === subject.medicationId
        : item.kind === 'actionDose' && item.dose.medicationId === subject.medicationId;
    default:
      return false;
  }
};

/** Scrolls to the top each time that the list becomes visible, or else to the subject. */
export const useDayScroll = (items: DayItem[], subject: DaySubject | null) => {
  const listRef = useRef<FlashListRef<DayItem>>(null);
  const reachedSubjectRef = useRef<DaySubject>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const subjectIndex = items.findIndex(item => isSubjectItem(item, subject));
  const hasSubjectItem = subjectIndex >= 0 && isLoaded;

  const scrollToSubject = () => {
    if (hasSubjectItem) {
      const viewPosition = subject?.kind === 'doses' ? ROW_POSITION : HEADING_POSITION;
      void listRef.current?.scrollToIndex({ index: subjectIndex, viewPosition, animated: true });
    } else {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  };

  // Each subject is scrolled to once. The list stays put when its row is later answered.
  const handleSubjectChange = useEffectEvent(() => {
    if (subject && subject !== reachedSubjectRef.current) {
      reachedSubjectRef.current = hasSubjectItem ? subject : null;
      scrollToSubject();
    }
  });
  useEffect(() => handleSubjectChange(), [subject, hasSubjectItem]);

  useVisibilityChange(isVisible => {
    if (isVisible) {
      scrollToSubject();
    }
  });

  return { listRef, handleListLoad: () => setIsLoaded(true) };
};
