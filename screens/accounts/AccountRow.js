import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Badge, BadgeRow, Icon, ListCard } from '../../components';
import { joinDetails, maskMobile } from '../../formatting';
import { OwnerLabel } from '../common/OwnerLabel';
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
  const statusBadge = <AccountStatusBadge status={account.status} />;

  return (
    <ListCard
      testID="account-row"
      leading={<Avatar name={customer.fullName} />}
      title={customer.fullName}
      subtitle={joinDetails(getAccountTypeLabel(account), account.branchName)}
      trailing={
        isOwnerShown ? <OwnerLabel record={account}>{statusBadge}</OwnerLabel> : statusBadge
      }
      onPress={() => onOpen({ accountId: account.id })}
    >
      <BadgeRow>
        {products.slice(0, SHOWN_PRODUCT_COUNT).map((productId) => (
          <Badge key={productId} label={getProductName(productId)} />
        ))}
        {hiddenProductCount > 0 && (
          <AppText variant="caption">{`+${hiddenProductCount} more`}</AppText>
        )}
        <SyncBadge record={account} />
        <View style={styles.mobile}>
          <Icon name="phone" size={13} />
          <AppText variant="caption">{maskMobile(customer.mobile)}</AppText>
        </View>
      </BadgeRow>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  mobile: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
});
