import { Card, FormTextField } from '../../../components';
import { NomineeCard } from './NomineeCard';
import { ProductsCard } from './ProductsCard';

export function ProductsStep({ form }) {
  return (
    <>
      <ProductsCard form={form} />
      <NomineeCard form={form} />
      <Card>
        <FormTextField
          form={form}
          name="notes"
          label="Client notes"
          labelHint="(optional)"
          icon="edit-3"
          placeholder="Anything the branch should know"
          multiline
        />
      </Card>
    </>
  );
}
