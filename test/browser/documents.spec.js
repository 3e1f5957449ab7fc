import { expect, test } from './support/fixtures';
import { downloadSharedFile } from './support/shareSheet';

async function openSession(openDevice, user) {
  const phone = await openDevice({ user });
  await phone.getControl('Oak Hill · B-2409').waitFor();
  await phone.waitUntilIdle(1000);
  await phone.tap('Oak Hill · B-2409');
  return phone;
}

test('a report downloads the session’s photos into its PDF', async ({ openDevice, demoUsers }) => {
  const phone = await openSession(openDevice, demoUsers.manager);

  await phone.tap('Create report');
  await phone.tap('Share');

  const { name, bytes } = await downloadSharedFile(phone);
  expect(name).toMatch(/^PluckScore_Oak-Hill_B-2409_[\d-]+\.pdf$/);
  expect(bytes.toString('latin1').match(/\/Filter \/DCTDecode/g)).toHaveLength(3);
});

test('a session exports in airplane mode', async ({ openDevice, demoUsers }) => {
  const phone = await openSession(openDevice, demoUsers.vet);
  await phone.setAirplaneMode(true);

  await phone.tap('Export');
  await phone.tap('Export 1 session');

  const { bytes } = await downloadSharedFile(phone);
  expect(bytes.toString()).toMatch(/^\uFEFFsessionId,.*\r\n.*,B-2409,1,lung,method,LOBE7_0_4,/);
});
