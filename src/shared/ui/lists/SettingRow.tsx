import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from '../primitives/Icon';
import { ListRow, type ListRowProps } from './ListRow';

type SettingRowProps = Pick<ListRowProps, 'label' | 'icon' | 'onPress'> & { value?: string };

export const SettingRow = ({ value, ...props }: SettingRowProps) => (
  <ListRow {...props} detail={value} trailing={<Icon icon={ChevronRight} />} />
);
