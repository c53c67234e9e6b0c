import { partitionProducts } from '@swagat/rules';

import { Notice } from '../../../components';
import { ACCOUNT_TYPE_LABELS } from '../../../constants/labels';
import { formatList } from '../../../formatting';
import { useProductNames, useProductsQuery } from '../../../queries/products';

/** Names those of the chosen `productIds` that the submission leaves out. */
export function ExcludedProductsNotice({ productIds, accountType }) {
  const { products } = useProductsQuery();
  const getProductName = useProductNames();
  const { excludedIds } = partitionProducts(productIds, accountType, products);
  if (excludedIds.length === 0) return null;

  const names = formatList(excludedIds.map(getProductName));
  const [verb, subject] = excludedIds.length === 1 ? ['is', 'it is'] : ['are', 'they are'];
  const typeLabel = ACCOUNT_TYPE_LABELS[accountType].label;
  return (
    <Notice
      tone="warning"
      message={`${names} ${verb} not sold with a ${typeLabel} account, so ${subject} left out.`}
    />
  );
}
