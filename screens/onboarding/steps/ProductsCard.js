import { partitionProducts } from '@swagat/rules';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Checkbox,
  Field,
  Icon,
  IconTile,
  playSelectionHaptic,
  RowContent,
  Touchable,
  useFormField,
} from '../../../components';
import { PRODUCT_CATEGORY_LABELS } from '../../../constants/labels';
import { SIZES, SPACING } from '../../../constants/theme';
import { useProductsQuery } from '../../../queries/products';
import { ExcludedProductsNotice } from './ExcludedProductsNotice';

function ProductRow({ product, isChosen, isPreferred, onChosenChange, onPreferredChange }) {
  const category = PRODUCT_CATEGORY_LABELS[product.category];

  return (
    <View style={styles.row}>
      <Checkbox
        label={product.name}
        isChecked={isChosen}
        style={styles.checkbox}
        onChange={onChosenChange}
      >
        <RowContent
          leading={<IconTile icon={category.icon} tone={category.tone} />}
          title={product.name}
          subtitle={category.label}
        />
      </Checkbox>
      {isChosen && (
        <Touchable
          role="switch"
          aria-label={`Preferred: ${product.name}`}
          aria-checked={isPreferred}
          style={styles.star}
          onPress={() => onPreferredChange(!isPreferred)}
        >
          {isPreferred ? (
            <Badge label="Preferred" icon="star" tone="warning" />
          ) : (
            <Icon name="star" size={20} />
          )}
        </Touchable>
      )}
    </View>
  );
}

/** Excluded products stay in the form's value, so that they return with their account type. */
export function ProductsCard({ form }) {
  const { products } = useProductsQuery();
  const { containerRef, ...chosen } = useFormField({ form, name: 'products' });
  const preferred = useFormField({ form, name: 'preferredProduct' });
  const accountType = form.getValues('accountType');
  const soldProducts = products.filter(({ accountTypes }) => accountTypes.includes(accountType));
  const { includedIds } = partitionProducts(chosen.value, accountType, products);

  function setChosen(productId, isChosen) {
    playSelectionHaptic();
    const otherIds = chosen.value.filter((id) => id !== productId);
    chosen.onChange(isChosen ? [...otherIds, productId] : otherIds);
    // Only a chosen product can be the preferred one.
    if (!otherIds.includes(preferred.value)) preferred.onChange(null);
  }

  function setPreferred(productId, isPreferred) {
    playSelectionHaptic();
    preferred.onChange(isPreferred ? productId : null);
  }

  function getGuidance() {
    if (soldProducts.length === 0)
      return 'None is sold with this account type. Ask your supervisor.';
    if (includedIds.length === 0) return 'Choose what the customer wants.';
    if (includedIds.includes(preferred.value)) return 'Tap another star to change the preference.';
    return 'Tap a star to mark the preferred product.';
  }

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <ExcludedProductsNotice productIds={chosen.value} accountType={accountType} />
      <Card title="Products" caption={includedIds.length > 0 && `${includedIds.length} chosen`}>
        {/* Above the list, which may be long, and always shown, so that the rows never move. */}
        <Field
          error={chosen.error ?? preferred.error}
          helperText={getGuidance()}
          style={styles.guidance}
        />
        {soldProducts.map((product) => (
          <ProductRow
            key={product.id}
            product={product}
            isChosen={includedIds.includes(product.id)}
            isPreferred={product.id === preferred.value}
            onChosenChange={(isChosen) => setChosen(product.id, isChosen)}
            onPreferredChange={(isPreferred) => setPreferred(product.id, isPreferred)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  guidance: { marginTop: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  checkbox: { flex: 1 },
  star: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
