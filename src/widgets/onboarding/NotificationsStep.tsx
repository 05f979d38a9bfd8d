import { StyleSheet, View } from 'react-native';

import { updateProfile, type Profile } from '../../features/profile/profile';
import { useCommand } from '../../shared/services/useCommand';
import { spacing } from '../../shared/theme/tokens';
import { ShowNamesSwitch } from '../settings/ShowNamesSwitch';
import { SampleNotification } from './SampleNotification';

type NotificationsStepProps = {
  profile: Profile;
};

export const NotificationsStep = ({ profile }: NotificationsStepProps) => {
  const updateCommand = useCommand(updateProfile);
  const showsNames = profile.showsNamesInNotifications === 1;
  return (
    <View style={styles.step}>
      <View style={styles.switchRow}>
        <ShowNamesSwitch profile={profile} />
      </View>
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
  // Cancels the row's own padding, so that its text aligns with the card's.
  switchRow: { marginHorizontal: -spacing.xl, marginVertical: -spacing.sm },
});
