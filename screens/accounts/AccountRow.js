import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Badge, BadgeRow, Icon, ListCard } from '../../components';
import { SPACING } from '../../constants/theme';
import { joinDetails, maskMobile } from '../../formatting';
import { SyncBadge } from '../common/SyncBadge';
import { AccountStatusBadge } from './AccountStatusBadge';
import { getAccountTypeLabel } from './applicationText';

const SHOWN_PRODUCT_COUNT = 2;

export const AccountRow = memo(function AccountRow({
  account,
  isOwnerShown,
  getProductName,
  onOpen,
}) {
  const { customer, products } = account;
  const hiddenProductCount = products.length - SHOWN_PRODUCT_COUNT;

  return (
    <ListCard
      testID="account-row"
      leading={<Avatar name={customer.fullName} />}
      title={customer.fullName}
      subtitle={joinDetails(
        getAccountTypeLabel(account),
        account.branchName,
        isOwnerShown && account.agentName,
      )}
      trailing={<AccountStatusBadge status={account.status} />}
      onPress={() => onOpen({ accountId: account.id })}
    >
      <View style={styles.footer}>
        <BadgeRow style={styles.badges}>
          {products.slice(0, SHOWN_PRODUCT_COUNT).map((productId) => (
            <Badge key={productId} label={getProductName(productId)} />
          ))}
          {hiddenProductCount > 0 && <Badge label={`+${hiddenProductCount} more`} />}
          <SyncBadge record={account} />
        </BadgeRow>
        <View style={styles.mobile}>
          <Icon name="phone" size={13} />
          <AppText variant="caption">{maskMobile(customer.mobile)}</AppText>
        </View>
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  badges: { flex: 1 },
  mobile: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 3 },
});
