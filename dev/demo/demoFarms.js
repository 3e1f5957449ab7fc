import { ORGANS } from '../../src/domain/organs';

const PLUCK_ORGANS = ['lung', 'heart', 'liver'];

/**
 * `owner` and `members` are keys of DEMO_USERS. Each of `prevalences` drifts from its first value,
 * a year ago, to its second, today. `batches` describes the regular slaughter checks, whose latest
 * has `lastConclusion`, and `otherSessions` the rest.
 */
export const DEMO_FARMS = [
  {
    name: 'Oak Hill',
    location: 'North Yorkshire',
    notes: 'Farrow to finish, 650 sows. Mycoplasma vaccination at weaning.',
    owner: 'vet',
    members: ['manager'],
    lungMethod: 'LOBE7_0_4',
    organs: PLUCK_ORGANS,
    prevalences: {
      pneumonia: [0.62, 0.33],
      pleurisy: [0.26, 0.14],
      ileitis: [0.2, 0.2],
      heart: [0.07, 0.04],
      milkSpots: [0.1, 0.06],
    },
    batches: { prefix: 'B-', lastNumber: 2409, count: 14, lastDaysAgo: 7, pigCounts: [80, 120] },
    lastConclusion:
      'Pneumonia has fallen over the year since vaccination moved to weaning. Keep the programme, check the ventilation in finisher house 2, and score again in four weeks.',
    otherSessions: [
      { batchId: 'B-2417', daysAgo: 0, pigCount: 36, status: 'draft' },
      {
        batchId: 'PM-31',
        daysAgo: 20,
        pigCount: 3,
        context: 'postmortem',
        status: 'draft',
        organs: ORGANS,
        prevalences: { pneumonia: 0.9, pleurisy: 0.7, heart: 0.5 },
        hasPhotos: true,
      },
    ],
  },
  {
    name: 'Brook End',
    location: 'Norfolk',
    notes: 'Straw-based finishing, 2,400 places.',
    owner: 'vet',
    members: [],
    lungMethod: 'LOBE_PERCENT',
    organs: ORGANS,
    prevalences: {
      pneumonia: [0.24, 0.2],
      pleurisy: [0.08, 0.09],
      ileitis: [0.12, 0.26],
      heart: [0.03, 0.03],
      milkSpots: [0.08, 0.34],
    },
    batches: { prefix: 'W-', lastNumber: 118, count: 9, lastDaysAgo: 13, pigCounts: [60, 90] },
    lastConclusion:
      'Milk spots have risen through the year, which points to roundworm building up in the straw yards. Worm at entry and again after five weeks, and wash the yards between batches.',
    otherSessions: [
      {
        batchId: 'Visit 4',
        daysAgo: 48,
        pigCount: 8,
        context: 'farm',
        organs: ['intestine'],
        prevalences: { ileitis: 0.6 },
      },
      { batchId: 'W-Trial', daysAgo: 110, pigCount: 40, lungMethod: 'LOBE7_0_4' },
    ],
  },
  {
    name: 'Westfield Finishers',
    location: 'Suffolk',
    notes: null,
    owner: 'manager',
    members: ['vet'],
    lungMethod: 'LOBE7_0_5',
    organs: PLUCK_ORGANS,
    prevalences: {
      pneumonia: [0.35, 0.46],
      pleurisy: [0.15, 0.38],
      ileitis: [0.1, 0.1],
      heart: [0.05, 0.11],
      milkSpots: [0.04, 0.04],
    },
    batches: { prefix: 'WF-', lastNumber: 62, count: 6, lastDaysAgo: 26, pigCounts: [50, 70] },
    lastConclusion:
      'Dorsocaudal pleurisy is now common. Send lung samples for culture before changing the vaccination plan.',
    otherSessions: [],
  },
];
