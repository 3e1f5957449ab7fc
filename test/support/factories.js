import { DEFAULT_LUNG_METHOD, LOBE_CODES } from '../../src/domain/lungMethods';
import { changeScore, ORGANS } from '../../src/domain/organs';
import { createBlankPig } from '../../src/domain/pigs';
import { getPhotoPath } from '../../src/sync/getPhotoPath';

// Each `workspace` is the app's own, or the one that `openTestWorkspace` returns.

/** `lobes` is null, an object by lobe code, or an array in the order of LOBE_CODES. */
function buildLungScore({ lobes = [], method = DEFAULT_LUNG_METHOD, ...fields } = {}) {
  const lobeValues =
    lobes &&
    Object.fromEntries(LOBE_CODES.map((code, index) => [code, lobes[code] ?? lobes[index] ?? 0]));
  const changes = { ...fields, lobes: lobeValues };
  return changeScore({ organ: 'lung', score: null, changes, lungMethod: method });
}

/** Completes each partial score with normal values. An organ that `scores` omits is unscored. */
export function buildScores(scores, lungMethod = DEFAULT_LUNG_METHOD) {
  const buildScore = (organ) =>
    organ === 'lung'
      ? buildLungScore({ method: lungMethod, ...scores.lung })
      : changeScore({ organ, score: null, changes: scores[organ] });
  return Object.fromEntries(
    ORGANS.map((organ) => [organ, scores[organ] ? buildScore(organ) : null]),
  );
}

/** Resolves to the farm's id. */
export function createFarm({ farmRepository }, fields) {
  return farmRepository.createFarm({ name: 'Oak Hill', location: null, notes: null, ...fields });
}

/** Resolves to the session's id. Without `farmId` it creates a farm too. */
export async function createSession(workspace, { farmId, organs = ORGANS, ...fields } = {}) {
  return workspace.sessionRepository.createSession({
    farmId: farmId ?? (await createFarm(workspace)),
    batchId: 'B-2417',
    context: 'slaughter',
    date: '2026-03-02',
    organs,
    lungMethod: organs.includes('lung') ? DEFAULT_LUNG_METHOD : null,
    ...fields,
  });
}

/** Numbers the pigs after the session's highest. A pig without `scores` has normal lungs. */
export async function createPigs(
  { platform, sessionRepository, pigRepository },
  sessionId,
  fieldsByPig,
) {
  const { lungMethod } = await sessionRepository.getSession(sessionId);
  const lastPigNo = (await pigRepository.listPigNumbers(sessionId)).at(-1)?.pigNo ?? 0;
  const pigs = fieldsByPig.map(({ scores = { lung: {} }, ...fields }, index) => ({
    ...createBlankPig({ id: platform.createUuid(), sessionId, pigNo: lastPigNo + index + 1 }),
    ...fields,
    scores: buildScores(scores, lungMethod ?? DEFAULT_LUNG_METHOD),
  }));
  await pigRepository.savePigs({ changes: pigs.map((pig) => ({ before: null, after: pig })) });
  return pigs;
}

export async function createPig(workspace, { sessionId, ...fields }) {
  const [pig] = await createPigs(workspace, sessionId, [fields]);
  return pig;
}

/** Stores a JPEG and attaches it to `pig`, waiting for upload. Resolves to the photo. */
export async function addPhoto({ platform, photoDirectory, pigRepository }, pig, organ = 'lung') {
  const { files } = platform;
  const id = platform.createUuid();
  const localUri = `${photoDirectory}/${id}.jpg`;
  await files.makeDirectory(getPhotoPath(files, photoDirectory));
  await files.move(platform.controls.createTemporaryPhoto(), getPhotoPath(files, localUri));

  const takenAt = new Date().toISOString();
  const photo = {
    id,
    pigId: pig.id,
    organ,
    localUri,
    remoteKey: null,
    uploadState: 'pending',
    takenAt,
  };
  const before = await pigRepository.getPig(pig.id);
  const after = { ...before, photos: [...before.photos, photo] };
  await pigRepository.savePigs({ changes: [{ before, after }] });
  return photo;
}
