import { useState, type ReactNode } from 'react';

import { Sheet, type SheetVariant } from '../overlays/Sheet';
import type { IconComponent } from '../primitives/types';
import { SettingRow } from './SettingRow';

type SheetRowProps = {
  icon?: IconComponent;
  label: string;
  value?: string;
  sheetVariant?: SheetVariant;
  children: (closeSheet: () => void) => ReactNode;
};

/** A setting row that opens `children` in a sheet titled `label`. */
export const SheetRow = ({ icon, label, value, sheetVariant, children }: SheetRowProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <SettingRow icon={icon} label={label} value={value} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={label} variant={sheetVariant} onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
};
