import { useTranslation } from 'react-i18next';

import type { PdfExport } from '../../features/report/reportHooks';
import { ProgressDialog } from '../data/ProgressDialog';
import { UnsupportedTextDialog } from './UnsupportedTextDialog';

type PdfExportDialogsProps = {
  pdfExport: PdfExport;
};

export const PdfExportDialogs = ({ pdfExport }: PdfExportDialogsProps) => {
  const { t } = useTranslation('report');
  const { percent, unconfirmedPdf, sharePdf, discardPdf } = pdfExport;
  return (
    <>
      {percent !== null && <ProgressDialog title={t('creating')} percent={percent} />}
      {unconfirmedPdf && (
        <UnsupportedTextDialog
          texts={unconfirmedPdf.unsupportedTexts}
          onShare={() => sharePdf(unconfirmedPdf)}
          onClose={discardPdf}
        />
      )}
    </>
  );
};
