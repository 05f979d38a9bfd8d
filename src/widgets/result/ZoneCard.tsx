import { useTranslation } from 'react-i18next';

import { getMaxHeartRate, getZone } from '../../features/heartRate/zones';
import { getAge } from '../../features/profile/profile';
import { useProfile } from '../../features/profile/profileHooks';
import type { Measurement } from '../../shared/navigation/routes';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { Button } from '../../shared/ui/controls/Button';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { MetricValue } from './MetricValue';
import { ZoneBar } from './ZoneBar';

const AgePrompt = () => {
  const { t } = useTranslation('measure');
  const navigation = useAppNavigation();
  return (
    <>
      <AppText color="onSurfaceVariant">{t('zone.agePrompt')}</AppText>
      <Button
        variant="tonal"
        label={t('zone.addAge')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
};

type ZoneSummaryProps = {
  bpm: number;
  age: number;
};

const ZoneSummary = ({ bpm, age }: ZoneSummaryProps) => {
  const { t } = useTranslation('measure');
  const zone = getZone(bpm, age);
  return (
    <>
      {zone === null ? (
        <MetricValue value={t('zone.below')} />
      ) : (
        <MetricValue value={t('zone.number', { zone })} label={t(`zone.names.zone${zone}`)} />
      )}
      <ZoneBar activeZone={zone} />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('zone.explanation', { maxBpm: getMaxHeartRate(age) })}
      </AppText>
    </>
  );
};

type ZoneCardProps = {
  measurement: Measurement;
};

export const ZoneCard = ({ measurement }: ZoneCardProps) => {
  const { t } = useTranslation('measure');
  const profileQuery = useProfile();
  return (
    <Card title={t('zone.title')}>
      <QueryContent query={profileQuery}>
        {profile => {
          const age = getAge(profile, measurement.takenAt);
          return age === null ? <AgePrompt /> : <ZoneSummary bpm={measurement.bpm} age={age} />;
        }}
      </QueryContent>
    </Card>
  );
};
