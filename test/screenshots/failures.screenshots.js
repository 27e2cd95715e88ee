import { test } from '../support/preview';

test('a list that fails to load', async ({ phone, page }) => {
  await phone.launch();
  await phone.loadSampleData();
  await phone.tap('My Catches');
  await page.evaluate(() => {
    window.preview.services.catches.search = () => Promise.reject(new Error('disk I/O error'));
  });
  await phone.tap('Largest', 'tab');
  await phone.getControl('Retry').waitFor();
  await phone.capture('failure-list');
});

test('a save that fails', async ({ phone, page }) => {
  await phone.launch();
  await phone.tap('Log Catch');
  await phone.tap(/^Species/);
  await phone.tap('Barramundi');
  await page.evaluate(() => {
    window.preview.services.catches.save = () => Promise.reject(new Error('disk I/O error'));
  });
  await phone.tap('Save Catch');
  await phone.getText('Not saved yet').waitFor();
  await phone.capture('failure-save');
});

test('a screen that throws while rendering', async ({ phone, page }) => {
  await phone.launch();
  await page.evaluate(() => {
    // React logs the error that the boundary catches, which would fail the test.
    console.error = () => {};
    window.preview.services.catches.search = async () => ({ items: [{ id: 'corrupt' }] });
    window.preview.services.records.notifyChange({ origin: 'remote' });
  });
  await phone.getControl('Restart Tidemark').waitFor();
  await phone.capture('failure-screen');
});
