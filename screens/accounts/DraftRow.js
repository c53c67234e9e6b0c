import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, ListCard } from '../../components';
import { joinDetails, maskMobile } from '../../formatting';
import { OwnerLabel } from '../common/OwnerLabel';
import { getAccountTypeLabel, getCustomerName } from './applicationText';
import { DraftProgress } from './DraftProgress';

function summarizeProducts([firstId, ...otherIds], getProductName) {
  if (!firstId) return null;
  return getProductName(firstId) + (otherIds.length > 0 ? ` +${otherIds.length}` : '');
}

/** @param [props.onContinue] Omitted for a colleague's draft. */
export const DraftRow = memo(function DraftRow({
  draft,
  timeZone,
  isOwnerShown,
  getProductName,
  onOpen,
  onContinue,
}) {
  const customerName = getCustomerName(draft);
  const subtitleLines = [
    joinDetails(getAccountTypeLabel(draft), summarizeProducts(draft.products, getProductName)),
    joinDetails(draft.branchName, maskMobile(draft.customer.mobile)),
  ];

  // Continue lies over the card, because a button inside a button is hidden from screen readers.
  return (
    <View>
      <ListCard
        leading={<Avatar name={draft.customer.fullName} />}
        title={customerName}
        titleNote={isOwnerShown && <OwnerLabel record={draft} />}
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        trailing={onContinue && <View style={styles.continueSpace} />}
        onPress={() => onOpen({ draftId: draft.id })}
      >
        <DraftProgress draft={draft} timeZone={timeZone} />
      </ListCard>
      {onContinue && (
        <Button
          variant="text"
          title="Continue"
          aria-label={`Continue: ${customerName}`}
          style={styles.continueButton}
          onPress={() => onContinue(draft.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  continueSpace: { width: 72 },
  continueButton: { position: 'absolute', top: 22, right: 6 },
});
