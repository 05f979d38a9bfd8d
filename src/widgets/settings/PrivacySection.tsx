import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { updateProfile, type Profile } from '../../features/profile/profile';
import { toSqlBoolean } from '../../shared/database/schema';
import { useCommand } from '../../shared/services/useCommand';
import { Banner } from '../../shared/ui/feedback/Banner';
import { Card } from '../../shared/ui/layout/Card';
import { SwitchRow } from '../../shared/ui/lists/SwitchRow';
import { CardInset } from './CardInset';

type PrivacySectionProps = {
  profile: Profile;
};

export const PrivacySection = ({ profile }: PrivacySectionProps) => {
  const { t } = useTranslation('settings');
  const updateCommand = useCommand(updateProfile);
  return (
    <Card variant="list" title={t('privacy.title')}>
      <SwitchRow
        icon={Globe}
        label={t('privacy.lookup')}
        description={t('privacy.lookupText')}
        value={profile.onlineLookup === 1}
        onChange={isOn =>
          updateCommand.mutate({ onlineLookup: toSqlBoolean(isOn), wasLookupOffered: 1 })
        }
      />
      <CardInset>
        <Banner
          tone="primary"
          icon={ShieldCheck}
          title={t('privacy.statementTitle')}
          text={t('privacy.statementText')}
        />
      </CardInset>
    </Card>
  );
};
