import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

type QuestionDialogProps = {
  title: string;
  text: string;
  /** One button for each answer. */
  children: ReactNode;
  onCancel: () => void;
};

export const QuestionDialog = ({ title, text, children, onCancel }: QuestionDialogProps) => {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen
      title={title}
      text={text}
      onClose={onCancel}
      buttons={
        <>
          {children}
          <Button variant="text" label={t('cancel')} onPress={onCancel} />
        </>
      }
    />
  );
};
