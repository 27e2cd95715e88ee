import { expect, test } from '../support/preview';

test('Insights', async ({ phone }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.tap('Insights');
  await expect(phone.getText('Time of day')).toBeVisible();
  await phone.capture('insights');
  await phone.tap('Snapper');
  await phone.capture('insights-species');
  await phone.capture('insights-time-and-tide', 'Time of day');
  await phone.capture('insights-charts', /^Moon$/);
  await phone.capture('insights-rankings', 'Best spots');
  await phone.tap(/^Rising tide/);
  await phone.capture('insights-catches');
  await phone.tap('Back');
  await phone.tap('Tailor');
  await phone.tap('90 days', 'tab');
  await expect(phone.getText('Too early')).toBeVisible();
  await phone.capture('insights-too-few');
  const deleteCatches = (condition) =>
    phone.page.evaluate(async (sql) => {
      const { database, records } = window.preview.services;
      await database.run(sql);
      records.notifyChange({ origin: 'remote' });
    }, `DELETE FROM catches WHERE ${condition}`);
  await deleteCatches("localDate > date('now', '-100 days')");
  await expect(phone.getText('No catches in this period')).toBeVisible();
  await phone.capture('insights-empty-period');
  await deleteCatches('TRUE');
  await expect(phone.getText('Learn what works')).toBeVisible();
  await phone.capture('insights-empty');
});
