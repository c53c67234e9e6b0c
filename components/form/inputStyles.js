import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 13,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: COLORS.input,
  },
  // The padding shrinks as the border grows, so the text does not move.
  highlightedBox: {
    paddingHorizontal: 12,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: COLORS.link,
    backgroundColor: COLORS.card,
  },
  invalidBox: { borderColor: COLORS.danger },
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: COLORS.text,
    // The surrounding box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export function getInputBoxStyle({ isFocused, isInvalid }) {
  return [
    inputStyles.box,
    (isFocused || isInvalid) && inputStyles.highlightedBox,
    isInvalid && inputStyles.invalidBox,
  ];
}
