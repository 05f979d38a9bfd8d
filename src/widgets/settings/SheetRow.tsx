import { useState, type ReactNode } from 'react';

import { SettingRow } from '../../shared/ui/lists/SettingRow';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import type { IconComponent } from '../../shared/ui/primitives/types';

type SheetRowProps = {
  icon: IconComponent;
  label: string;
  value: string;
  children: (closeSheet: () => void) => ReactNode;
};

/** A setting row that opens `children` in a sheet titled `label`. */
export const SheetRow = ({ icon, label, value, children }: SheetRowProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <SettingRow icon={icon} label={label} value={value} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={label} onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
};
