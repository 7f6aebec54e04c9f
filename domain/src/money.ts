import type { Language } from './vocabulary';

/** `1,234.5` in English and `1.234,5` in Vietnamese. */
export function formatNumber(value: number, language: Language): string {
  const [group, decimal] = language === 'vi' ? ['.', ','] : [',', '.'];
  const [whole = '', fraction] = String(value).split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction ? decimal + fraction : '');
}

export const formatVnd = (amountVnd: number, language: Language): string =>
  `${formatNumber(amountVnd, language)} ${language === 'vi' ? '₫' : 'VND'}`;
