import type { ServiceType } from '@multiservice/domain';
import { Platform, type ViewStyle } from 'react-native';
import { create } from 'twrnc';

/** Each is also a Tailwind colour: `bg-page`, `text-muted`, `border-line`. */
export const colors = {
  primary: '#2563EB',
  price: '#1D4ED8',
  tint: '#DBEAFE',
  disabled: '#94A3B8',
  page: '#F8FAFC',
  white: '#FFFFFF',
  chip: '#F1F5F9',
  line: '#E2E8F0',
  navy: '#0F172A',
  ink: '#0F172A',
  soft: '#475569',
  muted: '#64748B',
  pale: '#BFDBFE',
  live: '#22C55E',
  pickup: '#10B981',
  dropoff: '#EF4444',
  star: '#FBBF24',
  success: '#047857',
  'success-tint': '#D1FAE5',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
} as const;
export type Color = keyof typeof colors;

export const tw = create({ theme: { extend: { colors } } });

export type Gradient = readonly [string, string, ...string[]];

/** White text keeps a contrast of 4.5 on every part of these. */
export const gradients = {
  backdrop: ['#0F172A', '#1E3A5F', '#1D4ED8'],
  header: ['#075985', '#0277BD'],
  ride: ['#2563EB', '#1D4ED8'],
  private_driver: ['#64748B', '#475569'],
  food: ['#C2410C', '#B45309'],
  goods: ['#7C3AED', '#6D28D9'],
  grocery: ['#05875F', '#047857'],
  car_rental: ['#0F766E', '#115E59'],
  housekeeping: ['#A21CAF', '#86198F'],
  medical: ['#DC2626', '#B91C1C'],
  hotel: ['#0277BD', '#0369A1'],
  travel: ['#DB2777', '#BE185D'],
} as const satisfies Record<ServiceType | 'backdrop' | 'header', Gradient>;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.125)' },
  floating: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.15)' },
} satisfies Record<string, ViewStyle>;

/** A desktop browser shows the app at a phone's width. */
export const phoneColumn: ViewStyle =
  Platform.OS === 'web' ? tw`flex-1 w-full max-w-[440px] self-center overflow-hidden` : tw`flex-1`;
