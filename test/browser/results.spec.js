import { expect, test } from './support/fixtures';

test('a tap on the first point of the trend names its batch and opens it', async ({
  openDevice,
  demoUsers,
}) => {
  const phone = await openDevice({ user: demoUsers.vet });
  await phone.tap('Dashboard');
  await phone.select('Farm', 'Westfield Finishers');
  const chart = phone.frame.getByRole('img', { name: /^Trend of Pneumonia over 6 batches/ });

  await chart.click({ position: { x: 48, y: 80 } });
  await phone.tap('Open WF-22');

  await expect(phone.getText('Westfield Finishers · WF-22')).toBeVisible();
});
