import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { updateProfile, type Profile } from '../../../features/profile/profile';
import { useCommand } from '../../../shared/services/useCommand';
import { spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/controls/Button';
import { Dialog } from '../../../shared/ui/overlays/Dialog';

type LookupOfferProps = {
  profile: Profile;
};

/** Appears in the first editor that the user opens. Ignoring it leaves the lookup off. */
export const LookupOffer = ({ profile }: LookupOfferProps) => {
  const { t } = useTranslation('lookup');
  const [isVisible, setIsVisible] = useState(!profile.wasLookupOffered && !profile.onlineLookup);
  const [isAsking, setIsAsking] = useState(false);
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
    <>
      <Button
        variant="text"
        icon={Search}
        label={t('offer.title')}
        onPress={() => setIsAsking(true)}
        style={styles.button}
      />
      <Dialog
        isOpen={isAsking}
        title={t('offer.title')}
        text={t('offer.text')}
        onClose={() => setIsAsking(false)}
        buttons={
          <>
            <Button label={t('offer.accept')} onPress={() => changeProfile({ onlineLookup: 1 })} />
            <Button variant="text" label={t('offer.decline')} onPress={() => setIsVisible(false)} />
          </>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  // The touch target extends into the spacing of the card.
  button: { marginVertical: -spacing.lg },
});
