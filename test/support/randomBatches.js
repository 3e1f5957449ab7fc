import { generateScore } from '../../dev/demo/generateScore';
import { createRandom } from '../../dev/demo/random';
import { createPigs, createSession } from './factories';

const PREVALENCES = { pneumonia: 0.45, pleurisy: 0.2, ileitis: 0.2, heart: 0.08, milkSpots: 0.15 };

/** Adds `pigCount` pigs with seeded findings in every organ of the session. */
export async function addRandomPigs(workspace, sessionId, { pigCount, seed = 1, ...overrides }) {
  const session = await workspace.sessionRepository.getSession(sessionId);
  const random = createRandom(seed);
  const prevalences = { ...PREVALENCES, ...overrides.prevalences };
  const { lungMethod = session.lungMethod } = overrides;
  const generateScores = () =>
    Object.fromEntries(
      session.organs.map((organ) => [
        organ,
        generateScore({ organ, random, prevalences, lungMethod }),
      ]),
    );
  const pigs = Array.from({ length: pigCount }, () => ({ scores: generateScores() }));
  return createPigs(workspace, sessionId, pigs);
}

/** Creates a completed session with seeded findings. Resolves to `{ sessionId, pigs }`. */
export async function createRandomBatch(workspace, options) {
  const { pigCount, seed, prevalences, conclusion, ...fields } = options;
  const sessionId = await createSession(workspace, { status: 'completed', ...fields });
  const pigs = await addRandomPigs(workspace, sessionId, { pigCount, seed, prevalences });
  await workspace.sessionRepository.saveConclusion(sessionId, conclusion);
  return { sessionId, pigs };
}
