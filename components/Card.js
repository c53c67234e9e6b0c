import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING } from '../constants/theme';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

/**
 * A white surface that stacks its children 12 points apart.
 *
 * @param {object} props `title`, `hint`, `caption` and `action` are those of `SectionHeader`.
 * @param {() => void} [props.onPress] Makes the card one button, which must contain no other.
 */
export function Card({ title, hint, caption, action, onPress, style, children, ...viewProps }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container style={[styles.card, style]} {...(onPress && { onPress })} {...viewProps}>
      {title ? <SectionHeader title={title} hint={hint} caption={caption} action={action} /> : null}
      {children}
    </Container>
  );
}

export function Divider({ style }) {
  return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
    ...SHADOWS.card,
  },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
