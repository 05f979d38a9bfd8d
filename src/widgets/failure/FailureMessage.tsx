import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../shared/ui/accessibility/useAnnouncement';
import { Banner } from '../../shared/ui/feedback/Banner';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { Gutter } from '../../shared/ui/layout/Gutter';
import type { IconComponent } from '../../shared/ui/primitives/types';

type FailureMessageProps = {
  icon: IconComponent;
  title: string;
  text: string;
  /** Describes the state of the user's data, below "Nothing was deleted". */
  dataText: string;
  /** Further banners. */
  children?: ReactNode;
};

export const FailureMessage = ({ icon, title, text, dataText, children }: FailureMessageProps) => {
  const { t } = useTranslation('failure');
  useAnnouncement(title);
  return (
    <>
      <EmptyState icon={icon} title={title} text={text} />
      <Gutter>
        <Banner tone="success" icon={ShieldCheck} title={t('dataKept')} text={dataText} />
        {children}
      </Gutter>
    </>
  );
};
