export const DEMO_PASSWORD = 'pluckscore-demo';

export const DEMO_USERS = {
  vet: { name: 'Demo Vet', email: 'vet@pluckscore.example', organisation: 'Demo Swine Practice' },
  manager: {
    name: 'Demo Farm Manager',
    email: 'manager@pluckscore.example',
    organisation: 'Demo Pig Farms',
  },
  trainee: {
    name: 'Demo Trainee',
    email: 'trainee@pluckscore.example',
    organisation: 'Demo Veterinary School',
  },
};

/** A prefix that makes an address unique on a server that tests or scenarios share. */
export function createEmailPrefix() {
  return `${crypto.randomUUID().slice(0, 6)}.`;
}
