import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/controls/Button';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { AppText } from '../../shared/ui/primitives/AppText';

const MAX_EXAMPLE_COUNT = 3;

type UnsupportedTextDialogProps = {
  /** The texts in the report that have a character that its font lacks. */
  texts: string[];
  onShare: () => void;
  onClose: () => void;
};

export const UnsupportedTextDialog = ({ texts, onShare, onClose }: UnsupportedTextDialogProps) => {
  const { t } = useTranslation(['report', 'common']);
  return (
    <Dialog
      isOpen
      title={t('unsupported.title')}
      text={t('unsupported.text')}
      onClose={onClose}
      buttons={
        <>
          <Button label={t('unsupported.share')} onPress={onShare} />
          <Button variant="neutral" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      {texts.slice(0, MAX_EXAMPLE_COUNT).map(text => (
        <AppText key={text} variant="name" numberOfLines={2} isCentered>
          {text}
        </AppText>
      ))}
    </Dialog>
  );
};
