import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../shared/services/ServicesContext';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { createReport, type Report } from './createReport';
import type { ReportOptions } from './reportOptions';

/** Creates a report and shares it. One with unsupported text is held as `unconfirmedReport`. */
export const useReportExport = () => {
  const { t } = useTranslation('report');
  const services = useServices();
  const showToast = useShowToast();
  const [percent, setPercent] = useState(0);
  const [unconfirmedReport, setUnconfirmedReport] = useState<Report | null>(null);

  const createMutation = useMutation({
    mutationFn: (options: ReportOptions) => createReport(services, options, setPercent),
    onError: () => showToast({ message: t('createFailed'), tone: 'error' }),
  });
  const shareMutation = useMutation({
    mutationFn: ({ file }: Report) => services.fileSystem.shareFile(file),
    onError: () => showToast({ message: t('shareFailed'), tone: 'error' }),
  });

  const shareReport = (report: Report) => {
    setUnconfirmedReport(null);
    shareMutation.mutate(report);
  };

  const exportReport = (options: ReportOptions) => {
    setPercent(0);
    // A callback passed to mutate does not run after unmount, so leaving the screen shares nothing.
    createMutation.mutate(options, {
      onSuccess: report =>
        report.unsupportedTexts.length > 0 ? setUnconfirmedReport(report) : shareReport(report),
    });
  };

  return {
    /** Null unless a report is being created. */
    percent: createMutation.isPending ? percent : null,
    isPending: createMutation.isPending || shareMutation.isPending,
    unconfirmedReport,
    exportReport,
    shareReport,
    discardReport: () => setUnconfirmedReport(null),
  };
};
