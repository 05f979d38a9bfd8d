import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ListRow } from '../lists/ListRow';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';
import { Card } from './Card';

type CollapsibleCardProps = {
  title: string;
  /** Replaces `children` while the card is collapsed. */
  summary?: string;
  icon?: IconComponent;
  isExpanded: boolean;
  onToggle: () => void;
  /** Mounted only while `isExpanded`. */
  children: ReactNode;
};

export const CollapsibleCard = ({
  title,
  summary,
  icon,
  isExpanded,
  onToggle,
  children,
}: CollapsibleCardProps) => (
  <Card variant="list" style={styles.card}>
    <ListRow
      aria-expanded={isExpanded}
      label={title}
      detail={isExpanded ? undefined : summary}
      icon={icon}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
      onPress={onToggle}
    />
    {isExpanded && <View style={styles.content}>{children}</View>}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: 0 },
});
