import { createSampleCatches } from './sampleCatches';

/** Saves the sample season into the open log. */
export function loadSampleData({ records }) {
  return records.write(async (writer) => {
    await writer.saveMany('catch', createSampleCatches());
  });
}
