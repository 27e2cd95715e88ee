import { createSampleCatches } from './sampleCatches';
import { createSampleMaintenance } from './sampleMaintenance';
import { createSampleMarks } from './sampleMarks';

/** Saves the sample season into the open log. */
export function loadSampleData({ records }) {
  return records.write(async (writer) => {
    await writer.saveMany('catch', createSampleCatches());
    const { locations, moorings } = createSampleMarks();
    await writer.saveMany('location', locations);
    await writer.saveMany('mooring', moorings);
    for (const [type, samples] of Object.entries(createSampleMaintenance())) {
      await writer.saveMany(type, samples);
    }
  });
}
