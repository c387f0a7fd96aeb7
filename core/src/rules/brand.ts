const MIN_CONTRAST = 4.5;

function linearChannel(color: string, at: number): number {
  const level = parseInt(color.slice(at, at + 2), 16) / 255;
  return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
}

/** Whether white text on this `#RRGGBB` colour meets WCAG AA. */
export function carriesWhiteText(color: string): boolean {
  const luminance =
    0.2126 * linearChannel(color, 1) +
    0.7152 * linearChannel(color, 3) +
    0.0722 * linearChannel(color, 5);
  return 1.05 / (luminance + 0.05) >= MIN_CONTRAST;
}

/** `0f766e`, `#0F766E` and `#057` as `#RRGGBB`; null for anything else. */
export function readColor(typed: string): string | null {
  const digits = /^#?([0-9A-F]{6}|[0-9A-F]{3})$/.exec(typed.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
