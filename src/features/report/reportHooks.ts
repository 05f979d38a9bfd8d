import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgressListener } from '../../shared/progress/createProgressReporter';
import { useServices } from '../../shared/services/ServicesContext';
import type { DateRange } from '../../shared/time/calendarDate';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import type { Pdf } from './createPdf';
import { shareDoseHistory } from './csv/shareDoseHistory';
import type { ExportServices } from './reportOptions';

type PdfFactory = (services: ExportServices, onProgress: ProgressListener) => Promise<Pdf>;

export type PdfExport = ReturnType<typeof usePdfExport>;

/** Creates a PDF and shares it. One with unsupported text is held as `unconfirmedPdf`. */
export const usePdfExport = (onShared?: () => void) => {
  const { t } = useTranslation('report');
  const services = useServices();
  const showToast = useShowToast();
  const [percent, setPercent] = useState(0);
  const [unconfirmedPdf, setUnconfirmedPdf] = useState<Pdf | null>(null);

  const createMutation = useMutation({
    mutationFn: (createPdf: PdfFactory) => createPdf(services, setPercent),
    onError: () => showToast({ message: t('createFailed'), tone: 'error' }),
  });
  const shareMutation = useMutation({
    mutationFn: ({ file }: Pdf) => services.fileSystem.shareFile(file),
    onSuccess: result => result === 'shared' && onShared?.(),
    onError: () => showToast({ message: t('shareFailed'), tone: 'error' }),
  });

  const sharePdf = (pdf: Pdf) => {
    setUnconfirmedPdf(null);
    shareMutation.mutate(pdf);
  };

  const exportPdf = (createPdf: PdfFactory) => {
    setPercent(0);
    // A callback passed to mutate does not run after unmount, so leaving the screen shares nothing.
    createMutation.mutate(createPdf, {
      onSuccess: pdf => (pdf.unsupportedTexts.length > 0 ? setUnconfirmedPdf(pdf) : sharePdf(pdf)),
    });
  };

  return {
    /** Null unless a PDF is being created. */
    percent: createMutation.isPending ? percent : null,
    isPending: createMutation.isPending || shareMutation.isPending,
    unconfirmedPdf,
    exportPdf,
    sharePdf,
    discardPdf: () => setUnconfirmedPdf(null),
  };
};

export const useCsvExport = () => {
  const { t } = useTranslation('report');
  const services = useServices();
  const showToast = useShowToast();
  const [percent, setPercent] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn: (range: DateRange) => shareDoseHistory(services, range, setPercent),
    onMutate: () => setPercent(0),
    onSuccess: result => result === 'empty' && showToast({ message: t('csv.empty') }),
    onError: () => showToast({ message: t('shareFailed'), tone: 'error' }),
  });
  return {
    /** Null unless the file is being written. */
    percent: isPending && percent < 100 ? percent : null,
    isPending,
    exportCsv: mutate,
  };
};
