import BellOff from 'lucide-react-native/icons/bell-off';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewerDatabaseError } from '../shared/database/migrateDatabase';
import { useAnnouncement } from '../shared/ui/accessibility/useAnnouncement';
import { Button } from '../shared/ui/controls/Button';
import { Banner } from '../shared/ui/feedback/Banner';
import { Screen } from '../shared/ui/layout/Screen';
import { AppText } from '../shared/ui/primitives/AppText';
import { FailureMessage } from '../widgets/failure/FailureMessage';

type DatabaseErrorScreenProps = {
  error: Error;
  /** Resolves when the attempt has ended. A successful attempt unmounts this screen. */
  onRetry: () => Promise<void>;
};

export const DatabaseErrorScreen = ({ error, onRetry }: DatabaseErrorScreenProps) => {
  const { t } = useTranslation(['failure', 'common']);
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const cause = error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
  const retryMessage = retryStatus === 'failed' ? t('database.retryFailed') : undefined;
  useAnnouncement(retryMessage);

  const handleRetry = async () => {
    setRetryStatus('pending');
    await onRetry();
    setRetryStatus('failed');
  };

  return (
    <Screen
      footer={
        <>
          {retryMessage !== undefined && (
            <AppText role="alert" variant="label" isCentered>
              {retryMessage}
            </AppText>
          )}
          <Button
            label={t('common:retry')}
            isLoading={retryStatus === 'pending'}
            onPress={() => void handleRetry()}
          />
        </>
      }
    >
      <FailureMessage
        icon={cause === 'newer' ? CircleArrowUp : FolderLock}
        title={t(`database.${cause}.title`)}
        text={t(`database.${cause}.text`)}
        dataText={t('database.dataText')}
      >
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('database.remindersTitle')}
          text={t('database.remindersText')}
        />
      </FailureMessage>
    </Screen>
  );
};
