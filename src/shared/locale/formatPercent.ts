import { i18n } from '../i18n/i18n';

/** Formats 80 as "80%" or "80 %". */
export const formatPercent = (percent: number): string => i18n.t('percent', { percent });
