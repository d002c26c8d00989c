import { createStylesHook } from '@/lib/theme/colors';
import { radii } from '@/lib/theme/metrics';
import { FONT_FAMILIES } from '@/lib/theme/typography';

/** The look of a TextField, for the editor's own inputs. */
export const useInputStyles = createStylesHook((colors) => ({
  box: { borderRadius: radii.input, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  placeholderText: { fontFamily: FONT_FAMILIES.regular },
}));
