import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '../../theme/palette';
import { sizes } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const SPINNER_DELAY_MS = 1000;

type DelayedSpinnerProps = {
  color: ColorName;
  /** Rendered until the delay elapses, so that a fast operation causes no flicker. */
  placeholder: ReactNode;
};

export const DelayedSpinner = ({ color, placeholder }: DelayedSpinnerProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isVisible ? (
    <ActivityIndicator aria-label={t('loading')} color={colors[color]} size={sizes.smallIcon} />
  ) : (
    placeholder
  );
};
