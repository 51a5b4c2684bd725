import { useMutation } from '@tanstack/react-query';
import type { InstitutionGroup } from '../../../domain/portfolio';
import { useServices } from '../../services/ServicesContext';
import { useAnnotationsQuery } from '../../store/queries/annotations';
import { useWithOrphanCleanup } from '../../store/queries/orphanedMedia';
import { usePhotosQuery } from '../../store/queries/photos';
import { deriveLoadable } from '../../utils/loadable';

export function useInstitutionRemoval({
  institution,
  accounts,
}: InstitutionGroup) {
  const { backend } = useServices();
  const annotationsQuery = useAnnotationsQuery();
  const photosQuery = usePhotosQuery();
  const runWithOrphanCleanup = useWithOrphanCleanup();

  const isAffected = ({ accountId }: { accountId: string }) =>
    accounts.some(account => account.id === accountId);
  const annotations = annotationsQuery.data?.filter(isAffected);
  const photos = photosQuery.data?.filter(isAffected);
  const counts = annotations &&
    photos && {
      noteCount: annotations.filter(annotation => annotation.note !== '')
        .length,
      photoCount: annotations.flatMap(annotation => annotation.photoIds).length,
    };

  const removal = useMutation({
    mutationFn: () =>
      runWithOrphanCleanup(photos?.map(photo => photo.storageKey) ?? [], () =>
        backend.call('removeInstitution', { institutionId: institution.id }),
      ),
  });

  return {
    deletedCounts: deriveLoadable(counts, [annotationsQuery, photosQuery]),
    removal,
  };
}
