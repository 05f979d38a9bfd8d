import { use, useState, type ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';

import {
  type MedicationValues,
  UNIT_DEPENDENT_FIELDS,
} from '../../../features/medications/form/formValues';
import { CollapsibleCard } from '../../../shared/ui/layout/CollapsibleCard';
import type { IconComponent } from '../../../shared/ui/primitives/types';
import { useHasNewUnit } from '../unitHooks';
import { ScrollRequestContext } from '../useFieldScroll';

type OptionCardProps = {
  title: string;
  summary: string;
  icon: IconComponent;
  /** The fields in `children`. The card expands when one of them needs the user's attention. */
  fieldNames?: FieldPath<MedicationValues>[];
  children: ReactNode;
};

/** A card of optional fields, collapsed to its summary at first. */
export const OptionCard = ({ fieldNames = [], ...cardProps }: OptionCardProps) => {
  const scrollRequest = use(ScrollRequestContext);
  const hasNewUnit = useHasNewUnit();
  const [isExpanded, setIsExpanded] = useState<boolean | null>(null);
  const hasClearedField =
    hasNewUnit && UNIT_DEPENDENT_FIELDS.some(name => fieldNames.includes(name));

  if (!isExpanded && scrollRequest && fieldNames.includes(scrollRequest.name)) {
    setIsExpanded(true);
  }
  const showsFields = isExpanded ?? hasClearedField;
  return (
    <CollapsibleCard
      {...cardProps}
      isExpanded={showsFields}
      onToggle={() => setIsExpanded(!showsFields)}
    />
  );
};
