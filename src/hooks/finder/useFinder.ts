import { useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { zipSchema } from '../../../domain/locations';
import { isRefusal } from '../../../domain/refusals';
import {
  type LocationSearch,
  useLocationsQuery,
  usePositionQuery,
} from '../../store/queries/locations';
import { useSchemaForm } from '../useSchemaForm';

const zipFormSchema = z.object({ zip: zipSchema });

export function useFinder() {
  const position = usePositionQuery();
  const [kind, setKind] = useState<LocationSearch['kind']>('both');
  const [zip, setZip] = useState<string | null>(null);
  const coordinates =
    typeof position.data === 'object' ? position.data : undefined;
  const results = useLocationsQuery(zip === null ? coordinates : { zip }, kind);
  const form = useSchemaForm({
    schema: zipFormSchema,
    initialValues: { zip: '' },
    onSubmit(values) {
      Keyboard.dismiss();
      setZip(values.zip);
    },
  });

  return {
    form,
    kind,
    setKind,
    zip,
    results,
    positionFailure:
      zip === null && typeof position.data === 'string' && !position.isFetching
        ? position.data
        : null,
    unknownZipMessage: isRefusal(results.error, 'notFound')
      ? results.error?.message
      : undefined,
    searchByPosition() {
      form.resetForm();
      setZip(null);
      position.refetch();
    },
  };
}
