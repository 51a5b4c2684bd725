import { useMutation } from '@tanstack/react-query';
import type { CallableInput, CallableName } from '../../../domain/callables';
import { useServices } from '../../services/ServicesContext';

export function useCallableMutation<Name extends CallableName>(name: Name) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (request: CallableInput<Name>) => backend.call(name, request),
  });
}
