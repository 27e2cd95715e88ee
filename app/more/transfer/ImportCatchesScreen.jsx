import { useRegionCode, useServices } from '../../../context/AppContext';
import { matchColumns } from '../../../domain/catchCsv/columns';
import { formatCatchCount } from '../../../domain/text';
import CatchColumnsStep from './CatchColumnsStep';
import CatchPreview from './CatchPreview';
import ImportFlow from './ImportFlow';
import ImportPreviewStep from './ImportPreviewStep';
import { useImportFlow } from './useImportFlow';

const CONTENT = {
  title: 'Import Catches',
  type: 'catch',
  formatRecords: formatCatchCount,
  chooseLabel: 'Choose CSV File',
  viewLabel: 'View My Catches',
  viewRouteName: 'MyCatches',
  intro: {
    icon: 'fish-outline',
    title: 'Bring your catch log',
    message: 'From Excel, Numbers, Google Sheets or another fishing app.',
  },
  steps: [
    {
      icon: 'grid-outline',
      title: 'One catch a row',
      subtitle: 'With headings, and at least a species and a date',
    },
    {
      icon: 'download-outline',
      title: 'Save it as CSV',
      subtitle: 'In Excel choose “CSV UTF-8”, up to 25\u00a0MB',
    },
    {
      icon: 'moon-outline',
      title: 'Moon and tide fill themselves in',
      subtitle: 'From each catch’s time and position',
    },
  ],
};

/** Imports catches from a CSV file: choose, match columns, preview, save, undo. */
export default function ImportCatchesScreen() {
  const { catchImporter, reference, tides } = useServices();
  const regionCode = useRegionCode();
  const flow = useImportFlow(CONTENT, async (file, reportProgress) => {
    const table = await catchImporter.readTable(file, reportProgress);
    return { table, mapping: matchColumns(table.headers), answers: {}, preview: null };
  });
  const { file, table, mapping, preview } = flow.draft ?? {};

  const previewCatches = (conventions) =>
    flow.task.runTask(
      { label: 'Checking your catches', failureTitle: 'Couldn’t check the catches' },
      async (reportProgress) => {
        const speciesList = await reference.getAll('species', regionCode);
        const options = { mapping, conventions, speciesList, tides };
        flow.changeDraft({ preview: await catchImporter.preview(table, options, reportProgress) });
      },
    );

  function renderDraft() {
    if (!preview) {
      return (
        <CatchColumnsStep
          title={CONTENT.title}
          draft={flow.draft}
          onChange={flow.changeDraft}
          onContinue={previewCatches}
          onChooseFile={flow.chooseFile}
        />
      );
    }
    const counts = { ...preview, newCount: preview.catches.length };
    const saveCatches = (reportProgress) =>
      catchImporter.save(file, preview.catches, reportProgress);
    return (
      <ImportPreviewStep
        content={CONTENT}
        fileName={file.name}
        counts={counts}
        onImport={() => flow.saveDraft(counts, saveCatches)}
        onChooseFile={flow.chooseFile}
      >
        <CatchPreview
          preview={preview}
          mapping={mapping}
          onChangeColumns={() => flow.changeDraft({ preview: null })}
        />
      </ImportPreviewStep>
    );
  }

  return <ImportFlow content={CONTENT} flow={flow} renderDraft={renderDraft} />;
}
