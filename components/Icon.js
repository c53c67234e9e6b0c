import Feather from '@expo/vector-icons/Feather';

import { COLORS } from '../constants/theme';

/** A decorative Feather icon. The control that contains it carries the accessible name. */
export function Icon({ name, size = 18, color = COLORS.textSecondary, style }) {
  return <Feather aria-hidden name={name} size={size} color={color} style={style} />;
}
