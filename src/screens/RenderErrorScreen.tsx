import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared/ui/controls/Button';
import { Screen } from '../shared/ui/layout/Screen';
import { FailureMessage } from '../widgets/failure/FailureMessage';

export const RenderErrorScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation(['failure', 'common']);
  return (
    <Screen footer={<Button label={t('common:retry')} onPress={resetErrorBoundary} />}>
      <FailureMessage
        icon={RefreshCw}
        title={t('render.title')}
        text={t('render.text')}
        dataText={t('render.dataText')}
      />
    </Screen>
  );
};
