import {
  createRetryAction,
  Field,
  FormChipGroup,
  Notice,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { RADII, SIZES } from '../../constants/theme';
import { useProductsQuery } from '../../queries/products';

const LABELS = { label: 'Interested in', labelHint: '(optional)' };

/** @param {string[]} [props.savedProductIds] These stay on offer even if they are withdrawn. */
export function ProductInterestField({ form, savedProductIds = [] }) {
  const { products, isLoading, error, refresh } = useProductsQuery();

  if (isLoading) {
    return (
      <Field {...LABELS}>
        <Skeleton>
          <SkeletonBlock height={SIZES.chip} radius={RADII.pill} />
        </Skeleton>
      </Field>
    );
  }
  if (error) {
    return (
      <Field {...LABELS}>
        <Notice
          tone="neutral"
          message="Couldn't load the products. You can save now and add them later."
          action={createRetryAction(refresh)}
        />
      </Field>
    );
  }

  const isWithdrawn = (product) => product.accountTypes.length === 0;
  const options = products
    .filter((product) => !isWithdrawn(product) || savedProductIds.includes(product.id))
    .map((product) => ({
      value: product.id,
      label: isWithdrawn(product) ? `${product.name} (withdrawn)` : product.name,
    }));
  return (
    <FormChipGroup {...LABELS} form={form} name="productInterest" options={options} isMultiple />
  );
}
