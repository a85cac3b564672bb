import { radii, shadows, spacing } from '@/constants/theme';
import { makeStyles } from '@/hooks/use-app-theme';

/** The style names are props of @gorhom/bottom-sheet, so the result is spread onto a sheet. */
export const useSheetAppearance = makeStyles(({ colors }) => ({
  backgroundStyle: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  handleStyle: { paddingTop: 10, paddingBottom: spacing.md },
  handleIndicatorStyle: { width: 40, height: 5, backgroundColor: colors.control },
}));
