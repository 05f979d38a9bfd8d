import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateProfile, type Profile } from '../../features/profile/profile';
import { useCommand } from '../../shared/services/useCommand';
import { spacing } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/primitives/AppText';
import { SampleNotification } from './SampleNotification';

type NotificationsStepProps = {
  profile: Profile;
};

export const NotificationsStep = ({ profile }: NotificationsStepProps) => {
  const { t } = useTranslation('onboarding');
  const updateCommand = useCommand(updateProfile);
  const showsNames = profile.showsNamesInNotifications === 1;
  return (
    <View role="radiogroup" aria-label={t('notifications.question')} style={styles.step}>
      <AppText variant="name">{t('notifications.question')}</AppText>
      <SampleNotification
        showsNames={false}
        isSelected={!showsNames}
        onSelect={() => updateCommand.mutate({ showsNamesInNotifications: 0 })}
      />
      <SampleNotification
        showsNames
        isSelected={showsNames}
        onSelect={() => updateCommand.mutate({ showsNamesInNotifications: 1 })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  step: { gap: spacing.md },
});
