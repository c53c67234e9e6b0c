import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '../../components';
import { SPACING } from '../../constants/theme';
import { ROUTES } from '../../navigation/routes';
import { describeRefusal } from './describeRefusal';
import { useRefusalRemedies } from './useRefusalRemedies';

/**
 * Says why the server refused `command`, and offers its remedies. Renders nothing without one.
 * @param {(outcome: { recordId: string }) => void} [props.onResolved] Called once the work is queued
 *   again, which may be under another record's id.
 * @param {boolean} [props.isInSheet] Leaves out the link, whose screen would open behind the sheet.
 */
export function RefusalNotice({ command, ...props }) {
  return command ? <VisibleRefusalNotice command={command} {...props} /> : null;
}

function VisibleRefusalNotice({ command, isInSheet = false, onResolved }) {
  const navigation = useNavigation();
  const { remedies, sheet } = useRefusalRemedies(command, onResolved);
  // A held command belongs to the open form, and is not among the unsent changes.
  const hasLink = remedies.length === 0 && !command.isHeld && !isInSheet;
  const link = {
    title: 'See unsent changes',
    onPress: () => navigation.navigate(ROUTES.unsentChanges),
  };

  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title="Not sent"
      message={describeRefusal(command)}
      action={hasLink ? link : undefined}
    >
      {remedies.length > 0 && (
        <View style={styles.remedies}>
          {remedies.map((remedy) => (
            <Button key={remedy.title} variant="outline" size="small" {...remedy} />
          ))}
        </View>
      )}
      {sheet}
    </Notice>
  );
}

const styles = StyleSheet.create({
  remedies: { alignItems: 'flex-start', gap: SPACING.xs, paddingTop: SPACING.sm },
});
