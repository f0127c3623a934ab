import { AppError, type Coordinates, type Municipality } from '@drehpunkt/domain';
import { loadMunicipalityFinder } from '../geo/municipalityFinder';

/** Loads the boundaries, so call it outside a transaction and from a function with at least 512 MiB. */
export async function requireMunicipality({ lat, lng }: Coordinates): Promise<Municipality> {
  const findMunicipality = await loadMunicipalityFinder();
  const municipality = findMunicipality({ lat, lng });
  if (!municipality) throw new AppError('outside-germany', `No municipality contains lat ${lat}, lng ${lng}`);
  return municipality;
}
