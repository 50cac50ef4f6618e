const STYLES_BY_DIRECTION = {
  in: {
    alignment: 'items-start',
    background: 'bg-surface',
    inset: 'bg-surface-muted',
    color: 'text',
    muted: 'textMuted',
    link: 'accentText',
  },
  out: {
    alignment: 'items-end',
    background: 'bg-surface-inverse',
    inset: 'bg-track-inverse',
    color: 'onSurfaceInverse',
    muted: 'onSurfaceInverseMuted',
    link: 'accent',
  },
};

/** Returns the class names and palette tokens of a message's bubble. */
export function getBubbleStyle({ direction }) {
  return STYLES_BY_DIRECTION[direction];
}
