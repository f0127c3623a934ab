import { createStylesHook, SPACING } from '../../theme';

/** Styles of the parts that float over the map. Touches between the controls of a `row` reach the map. */
export const useOverlayStyles = createStylesHook(({ colors, elevation }) => ({
  row: { marginHorizontal: SPACING.screen, pointerEvents: 'box-none' },
  banner: { ...elevation.floating, marginHorizontal: SPACING.screen, backgroundColor: colors.surface },
  card: { ...elevation.floating, marginHorizontal: SPACING.md, padding: SPACING.md },
}));
