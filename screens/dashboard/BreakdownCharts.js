import { memo } from 'react';

import { AppText, Card } from '../../components';
import { ACCOUNT_TYPE_LABELS, getPeriodText } from '../../constants/labels';
import { CHART_COLORS } from '../../constants/theme';
import { formatPlural } from '../../formatting';
import { BarChart } from './BarChart';

const [SAVINGS_COLOR, CURRENT_COLOR, PRODUCT_COLOR] = CHART_COLORS;
const ACCOUNT_TYPE_COLORS = { savings: SAVINGS_COLOR, current: CURRENT_COLOR };

export const BreakdownCharts = memo(function BreakdownCharts({ dashboard }) {
  const periodText = getPeriodText(dashboard.period);
  const accountBars = dashboard.accountsByType.map(({ accountType, count }) => ({
    id: accountType,
    label: ACCOUNT_TYPE_LABELS[accountType].label,
    count,
    color: ACCOUNT_TYPE_COLORS[accountType],
  }));
  const productBars = dashboard.productsSoldByProduct.map(({ productId, name, count }) => ({
    id: productId,
    label: name,
    count,
    color: PRODUCT_COLOR,
  }));
  const hasProducts = productBars.length > 0;

  return (
    <>
      <Card title="Accounts by type">
        {dashboard.accountsCreated > 0 ? (
          <BarChart bars={accountBars} />
        ) : (
          <AppText variant="caption">No accounts created {periodText}.</AppText>
        )}
      </Card>
      <Card
        title="Products sold"
        caption={
          hasProducts ? `on ${formatPlural(dashboard.accountsActivated, 'account')}` : undefined
        }
      >
        {hasProducts ? (
          <BarChart bars={productBars} />
        ) : (
          <AppText variant="caption">
            None {periodText}. Products count once their account is active.
          </AppText>
        )}
      </Card>
    </>
  );
});
