import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { MAX_FONT_SCALE, SPACING } from '../../constants/theme';

/** Names the agent on a row of the Branch scope. `children`, such as a status, go above it. */
export function OwnerLabel({ record: { agentName }, children }) {
  return (
    <View style={styles.column}>
      {children}
      <View style={styles.owner}>
        <Icon name="user" size={12} />
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          style={styles.name}
        >
          {agentName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: 2 },
  owner: { maxWidth: 104, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1, fontSize: 12 },
});
