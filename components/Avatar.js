import { TONES } from '../constants/theme';
import { getInitials } from '../formatting/text';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const AVATAR_TONES = ['info', 'warning', 'success', 'violet', 'neutral'];

function getToneForName(name) {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[codePointSum % AVATAR_TONES.length];
}

/** Initials on a tile. The default tone depends only on `name`, so it matches on every screen. */
export function Avatar({ name, size = 46, tone = getToneForName(name ?? '') }) {
  const initials = getInitials(name ?? '');

  return (
    <IconTile icon={initials ? undefined : 'user'} tone={tone} size={size}>
      <AppText
        variant="heading"
        color={TONES[tone].text}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.34), lineHeight: Math.round(size * 0.54) }}
      >
        {initials}
      </AppText>
    </IconTile>
  );
}
