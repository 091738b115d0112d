/** Tailwind's config reads these, so `colors.brand` is also `bg-brand` and `text-brand`. */
export const colors = {
  brand: '#00529B',
  deep: '#1E3A8A',
  accent: '#2563EB',
  tint: '#DBEAFE',
  sky: '#93C5FD',
  floor: '#EFF6FF',
  desk: '#F8FAFC',
  inset: '#F8FAFC',
  white: '#FFFFFF',
  line: '#E2E8F0',
  edge: '#CBD5E1',
  divider: '#F1F5F9',
  heading: '#1E293B',
  body: '#475569',
  // A shade darker than slate-500, so that it keeps a contrast of 4.5 on the pale grounds too.
  secondary: '#5F6F86',
  alert: '#DC2626',
  scrim: '#0F172A80',
} as const;

/** As classes: `bg-danger-fill`, `border-danger-line`, `text-danger-ink`, `bg-danger-solid`. */
export const tones = {
  brand: { fill: colors.floor, line: '#BFDBFE', ink: colors.brand, solid: colors.brand },
  info: { fill: colors.floor, line: '#BFDBFE', ink: '#1D4ED8', solid: '#3B82F6' },
  success: { fill: '#ECFDF5', line: '#A7F3D0', ink: '#047857', solid: '#10B981' },
  warning: { fill: '#FFFBEB', line: '#FDE68A', ink: '#B45309', solid: '#F59E0B' },
  danger: { fill: '#FFF1F2', line: '#FECDD3', ink: '#BE123C', solid: '#F43F5E' },
  neutral: { fill: colors.inset, line: colors.line, ink: colors.body, solid: '#94A3B8' },
} as const;

export type Tone = keyof typeof tones;

/** Phones pick a weight by its family's name, so `font-bold` sets a family and not a weight. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const widths = {
  tablet: 768,
  desk: 1024,
  content: 1200,
  form: 720,
  dialog: 448,
  drawer: 256,
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.05)' },
  raised: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.18)' },
} as const;

/** The sign-in hero, from its top left corner to its bottom right. */
export const heroGradient = [colors.accent, colors.brand, colors.deep] as const;
