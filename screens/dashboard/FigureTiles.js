import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconTile } from '../../components';
import { COLORS, MAX_FONT_SCALE, SPACING } from '../../constants/theme';
import { formatCount } from '../../formatting';
import { ROUTES } from '../../navigation/routes';

const TILES = [
  {
    figure: 'accountsCreated',
    label: 'Accounts created',
    icon: 'credit-card',
    tone: 'info',
    routeName: ROUTES.accounts,
    periodFilter: 'submittedIn',
  },
  {
    figure: 'productsSold',
    label: 'Products sold',
    icon: 'package',
    tone: 'warning',
    routeName: ROUTES.accounts,
    periodFilter: 'activatedIn',
  },
  {
    figure: 'leadsConverted',
    label: 'Leads converted',
    icon: 'user-check',
    tone: 'success',
    routeName: ROUTES.leads,
    periodFilter: 'convertedIn',
  },
];
// A tile on a 360-point screen has room for three digits at the full size.
const LARGE_FIGURE_LIMIT = 1000;

/** @param {(routeName: string, periodFilter: string) => void} props.onOpen */
export function FigureTiles({ dashboard, onOpen }) {
  const hasLongFigure = TILES.some(({ figure }) => dashboard[figure] >= LARGE_FIGURE_LIMIT);

  return (
    <View style={styles.row}>
      {TILES.map(({ figure, label, icon, tone, routeName, periodFilter }) => (
        <Card
          key={figure}
          aria-label={`${label}: ${formatCount(dashboard[figure])}`}
          onPress={() => onOpen(routeName, periodFilter)}
          style={styles.tile}
        >
          <IconTile icon={icon} tone={tone} />
          <AppText
            variant={hasLongFigure ? 'heading' : 'figure'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatCount(dashboard[figure])}
          </AppText>
          <AppText
            variant="captionStrong"
            color={COLORS.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            style={styles.label}
          >
            {label.replace(' ', '\n')}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
  // At large text sizes, "converted" needs the tile's padding too.
  label: { marginRight: -SPACING.md },
});
