/**
 * The surface style and the palette key of the content for a button variant.
 * @param {'filled' | 'tinted' | 'neutral' | 'outlined' | 'plain' | 'link' | 'destructive'} variant
 */
export function getButtonVariant(palette, variant) {
  const variants = {
    filled: { color: 'onFilled', surface: { backgroundColor: palette.filled } },
    tinted: {
      color: 'accentText',
      surface: { backgroundColor: palette.tints.accent },
    },
    neutral: { color: 'text', surface: { backgroundColor: palette.control } },
    outlined: {
      color: 'text',
      surface: {
        backgroundColor: palette.card,
        borderColor: palette.track,
        borderWidth: 1,
      },
    },
    plain: { color: 'text', surface: null },
    link: { color: 'accentText', surface: null },
    destructive: {
      color: 'onDestructive',
      surface: { backgroundColor: palette.destructive },
    },
  };
  return variants[variant];
}
