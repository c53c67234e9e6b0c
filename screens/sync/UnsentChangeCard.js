import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Divider, IconTile, ListCard } from '../../components';
import { SYNC_STATE_LABELS } from '../../constants/labels';
import { COLORS, SPACING } from '../../constants/theme';
import { formatDateTime, joinDetails } from '../../formatting';
import { getCommandDetails } from './commandDetails';
import { describeRefusal } from './describeRefusal';
import { useRefusalRemedies } from './useRefusalRemedies';

export function UnsentChangeCard({ command, timeZone, onRetry, onDiscard }) {
  const navigation = useNavigation();
  const { remedies, sheet } = useRefusalRemedies(command);
  const { icon, title, customerName, fixRoute } = getCommandDetails(command);
  const { label, tone } = SYNC_STATE_LABELS[command.state];
  const isFailed = command.state === 'failed';
  const isReadable = command.type !== 'unreadable';
  const fix = fixRoute && { title: 'Fix', onPress: () => navigation.navigate(...fixRoute) };
  const mainActions = remedies.length > 0 ? remedies : [fix].filter(Boolean);

  return (
    <ListCard
      leading={<IconTile icon={icon} tone={tone} size={42} />}
      title={isReadable ? customerName : title}
      subtitle={isReadable && joinDetails(title, formatDateTime(command.savedAt, timeZone))}
    >
      {isFailed && (
        <AppText variant="captionStrong" color={COLORS.danger}>
          {describeRefusal(command)}
        </AppText>
      )}
      {command.state === 'blocked' && (
        <AppText variant="caption">This is sent once the earlier change is fixed.</AppText>
      )}
      {mainActions.map((action, index) => (
        <Button
          key={action.title}
          size="small"
          variant={index === 0 ? 'primary' : 'outline'}
          {...action}
        />
      ))}
      <Divider />
      <View style={styles.footer}>
        <Badge label={label} tone={tone} />
        <View style={styles.links}>
          {isFailed && isReadable && (
            <Button variant="text" title="Retry" onPress={() => onRetry(command)} />
          )}
          {command.state !== 'in_flight' && (
            <Button
              variant="text"
              title="Discard"
              color={COLORS.danger}
              onPress={() => onDiscard(command)}
            />
          )}
        </View>
      </View>
      {sheet}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
  },
  links: { flexDirection: 'row', gap: SPACING.xs },
});
