import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  Badge,
  Card,
  Divider,
  Icon,
  RowContent,
  Touchable,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { useScope } from '../../context/ScopeContext';
import { formatCount, formatPlural } from '../../formatting';
import { ROUTES } from '../../navigation/routes';

const COLUMNS = [
  { figure: 'leadsCreated', label: 'Leads' },
  { figure: 'leadsConverted', label: 'Converted' },
  { figure: 'accountsCreated', label: 'Accounts' },
  { figure: 'productsSold', label: 'Products' },
];

/** Each agent's figures for the period. A row opens that agent's pending work. */
export const AgentFiguresCard = memo(function AgentFiguresCard({ agents }) {
  const navigation = useNavigation();
  const { setAgentId } = useScope();

  function openPendingWork(agentId) {
    setAgentId(agentId);
    navigation.navigate(ROUTES.pending);
  }

  return (
    <Card title="By agent" caption={formatPlural(agents.length, 'agent')}>
      {agents.map((figures, index) => (
        <Fragment key={figures.agentId}>
          {index > 0 && <Divider />}
          <AgentFigures figures={figures} onPress={() => openPendingWork(figures.agentId)} />
        </Fragment>
      ))}
    </Card>
  );
});

function AgentFigures({ figures, onPress }) {
  const { name, overdueCount } = figures;

  return (
    <Touchable
      accessibilityHint="Opens this agent's pending work"
      onPress={onPress}
      style={styles.agent}
    >
      <RowContent
        leading={<Avatar name={name} size={38} />}
        title={name}
        trailing={
          <View style={styles.trailing}>
            {overdueCount > 0 && (
              <Badge tone="danger" label={`${formatCount(overdueCount)} overdue`} />
            )}
            <Icon name="chevron-right" size={20} />
          </View>
        }
      />
      <View style={styles.columns}>
        {COLUMNS.map(({ figure, label }) => (
          <View key={figure} style={styles.column}>
            <AppText variant="section">{formatCount(figures[figure])}</AppText>
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  agent: { gap: SPACING.sm },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  column: { flexGrow: 1 },
});
