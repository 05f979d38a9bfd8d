import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateProfile, type Profile } from '../../../features/profile/profile';
import { useCommand } from '../../../shared/services/useCommand';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { Button } from '../../../shared/ui/controls/Button';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { AppText } from '../../../shared/ui/primitives/AppText';

type LookupOfferProps = {
  profile: Profile;
};

/** Appears in the first editor that the user opens. Ignoring it leaves the lookup off. */
export const LookupOffer = ({ profile }: LookupOfferProps) => {
  const { t } = useTranslation('lookup');
  const { colors } = useAppTheme();
  const [isVisible, setIsVisible] = useState(!profile.wasLookupOffered && !profile.onlineLookup);
  const { mutate: changeProfile } = useCommand(updateProfile);

  useEffect(() => {
    if (isVisible) {
      changeProfile({ wasLookupOffered: 1 });
    }
  }, [changeProfile, isVisible]);

  if (!isVisible || profile.onlineLookup) {
    return null;
  }
  return (
    <View style={[styles.offer, { backgroundColor: colors.surface }]}>
      <AppText variant="name">{t('offer.title')}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('offer.text')}
      </AppText>
      <WrappingRow style={styles.buttons}>
        <Button
          variant="tonal"
          isCompact
          label={t('offer.accept')}
          onPress={() => changeProfile({ onlineLookup: 1 })}
        />
        <Button
          variant="text"
          isCompact
          label={t('offer.decline')}
          onPress={() => setIsVisible(false)}
        />
      </WrappingRow>
    </View>
  );
};

const styles = StyleSheet.create({
  offer: { padding: spacing.lg, borderRadius: radii.surface },
  buttons: { marginTop: spacing.sm },
});
