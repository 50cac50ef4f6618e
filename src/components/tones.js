/** Pairs of a background class and the palette token that is readable on it. */
export const TONES = {
  neutral: { background: 'bg-surface-muted', color: 'text' },
  surface: { background: 'bg-surface', color: 'text' },
  accent: { background: 'bg-accent', color: 'onAccent' },
  accentSoft: { background: 'bg-accent-container', color: 'text' },
  inverse: { background: 'bg-surface-inverse', color: 'onSurfaceInverse' },
  selected: { background: 'bg-selected', color: 'onSelected' },
  success: { background: 'bg-success-container', color: 'success' },
  warning: { background: 'bg-warning-container', color: 'warning' },
  danger: { background: 'bg-danger-container', color: 'danger' },
  plain: { background: 'bg-transparent', color: 'text' },
};
