import { xor } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_SECTIONS, type ReportSection } from '../../features/report/reportOptions';
import { Card } from '../../shared/ui/layout/Card';
import { Divider } from '../../shared/ui/lists/Divider';
import { SwitchRow } from '../../shared/ui/lists/SwitchRow';

type SectionsCardProps = {
  sections: ReportSection[];
  onChange: (sections: ReportSection[]) => void;
};

export const SectionsCard = ({ sections, onChange }: SectionsCardProps) => {
  const { t } = useTranslation('report');
  return (
    <Card title={t('sectionsTitle')} variant="list">
      {REPORT_SECTIONS.map((section, index) => (
        <Fragment key={section}>
          {index > 0 && <Divider />}
          <SwitchRow
            label={t(`sections.${section}.label`)}
            description={t(`sections.${section}.description`)}
            value={sections.includes(section)}
            onChange={() => onChange(xor(sections, [section]))}
          />
        </Fragment>
      ))}
    </Card>
  );
};
