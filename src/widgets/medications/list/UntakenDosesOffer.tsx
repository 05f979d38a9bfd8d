import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMedicationLabel, type Medication } from '../../../features/medications/medication';
import { addUntakenDoses } from '../../../features/prescriptions/courseEnd';
import { useCommand } from '../../../shared/services/useCommand';
import { spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/controls/Button';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { useShowToast } from '../../../shared/ui/feedback/useShowToast';
import { QuestionDialog } from '../../../shared/ui/overlays/QuestionDialog';

type UntakenDosesOfferProps = {
  medication: Medication;
  doseCount: number;
};

/** Offers to continue a counted course that has ended by the doses that were not taken. */
export const UntakenDosesOffer = ({ medication, doseCount }: UntakenDosesOfferProps) => {
  const { t } = useTranslation('medications');
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const values = {
    count: doseCount,
    name: formatMedicationLabel(medication.name, medication.strength),
  };
  const addCommand = useCommand(addUntakenDoses, () => {
    showToast({ message: t('untakenDoses.added', values) });
    setIsConfirming(false);
  });

  return (
    <View style={styles.offer}>
      <Banner
        tone="neutral"
        text={t('untakenDoses.count', values)}
        action={{ label: t('untakenDoses.offer'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <QuestionDialog
          title={t('untakenDoses.title', values)}
          text={t('untakenDoses.text')}
          onCancel={() => setIsConfirming(false)}
        >
          <Button
            label={t('untakenDoses.confirm', values)}
            isLoading={addCommand.isPending}
            onPress={() => addCommand.mutate(medication.id)}
          />
        </QuestionDialog>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  offer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
