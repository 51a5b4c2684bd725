import { PROJECT_ID } from '../../dev/emulators/addresses';
import { getAdminFirestore } from '../../dev/emulators/controls';
import { emulatorEnvironment } from '../../dev/emulators/environment';

/** Holds one document for each isolated database, under that database's id. */
export function getDatabaseRecords() {
  return getAdminFirestore().collection('testDatabases');
}

/** Returns text such as `notices: userId, createdAt DESCENDING`. */
export function formatIndex({ collectionGroup, queryScope, fields }) {
  const scopeSuffix = queryScope === 'COLLECTION' ? '' : ` ${queryScope}`;
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) =>
      order === 'ASCENDING'
        ? fieldPath
        : `${fieldPath} ${order ?? arrayConfig}`,
    );
  return `${collectionGroup}${scopeSuffix}: ${fieldTexts.join(', ')}`;
}

async function fetchUsedIndexes(databaseId) {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${emulatorEnvironment.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/${databaseId}`,
  );
  if (!response.ok) {
    throw new Error(`${response.url} returned HTTP ${response.status}`);
  }
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => {
    const [, collectionGroup] = index.name.match(/collectionGroups\/([^/]+)/);
    return formatIndex({ ...index, collectionGroup });
  });
}

/** Lists the indexes that queries have used since the emulator started. */
export async function listUsedIndexes() {
  const { docs } = await getDatabaseRecords().get();
  const usedIndexes = [];
  for (const databaseId of ['(default)', ...docs.map(({ id }) => id)]) {
    usedIndexes.push(...(await fetchUsedIndexes(databaseId)));
  }
  return [...new Set(usedIndexes)].sort();
}
