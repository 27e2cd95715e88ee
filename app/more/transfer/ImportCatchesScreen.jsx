import { useState } from 'react';

import { usePlatform, useRegionCode, useServices } from '../../../context/AppContext';
import { matchColumns } from '../../../domain/catchCsv/columns';
import { formatCount } from '../../../domain/text';
import CatchColumnsStep from './CatchColumnsStep';
import CatchPreview from './CatchPreview';
import FileTaskScreen from './FileTaskScreen';
import ImportDoneStep from './ImportDoneStep';
import ImportPreviewStep from './ImportPreviewStep';
import ImportStartStep from './ImportStartStep';
import { useFileTask } from './useFileTask';
import { useUndoImport } from './useUndoImport';

const CONTENT = {
  title: 'Import Catches',
  type: 'catch',
  formatRecords: (count) => formatCount(count, 'catch', 'catches'),
  chooseLabel: 'Choose CSV File',
  viewLabel: 'See Your Insights',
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
      subtitle: 'In Excel choose “CSV UTF-8”, up to 25 MB',
    },
    {
      icon: 'moon-outline',
      title: 'Moon and tide fill themselves in',
      subtitle: 'From each catch’s time and position',
    },
  ],
};

/** Imports catches from a CSV file: choose, match columns, preview, save, undo. */
export default function ImportCatchesScreen({ navigation }) {
  const { haptics } = usePlatform();
  const { catchImporter, reference, tides } = useServices();
  const regionCode = useRegionCode();
  const task = useFileTask();
  const [draft, setDraft] = useState(null);
  const [result, setResult] = useState(null);
  const undoImport = useUndoImport({ ...CONTENT, task, onUndone: () => setResult(null) });
  const changeDraft = (changes) => setDraft({ ...draft, ...changes });

  const chooseFile = () =>
    task.chooseFile(async (file, reportProgress) => {
      const table = await catchImporter.readTable(file, reportProgress);
      setDraft({ file, table, mapping: matchColumns(table.headers), answers: {}, preview: null });
    });

  const previewCatches = (conventions) =>
    task.runTask(
      { label: 'Checking your catches', failureTitle: 'Couldn’t check the catches' },
      async (reportProgress) => {
        const speciesList = await reference.getAll('species', regionCode);
        const options = { mapping: draft.mapping, conventions, speciesList, tides };
        changeDraft({ preview: await catchImporter.preview(draft.table, options, reportProgress) });
      },
    );

  const saveCatches = () =>
    task.runTask(
      { label: 'Saving your catches', failureTitle: 'No catches were imported' },
      async (reportProgress) => {
        const { catches, duplicateCount, skipped } = draft.preview;
        const summary = await catchImporter.save(draft.file, catches, reportProgress);
        haptics.notifySuccess();
        setResult({ ...summary, duplicateCount, skipped });
        setDraft(null);
      },
    );

  function renderStep() {
    if (draft?.preview) {
      return (
        <ImportPreviewStep
          content={CONTENT}
          fileName={draft.file.name}
          counts={{ ...draft.preview, newCount: draft.preview.catches.length }}
          onImport={saveCatches}
          onChooseFile={chooseFile}
        >
          <CatchPreview
            preview={draft.preview}
            onChangeColumns={() => changeDraft({ preview: null })}
          />
        </ImportPreviewStep>
      );
    }
    if (draft) {
      return (
        <CatchColumnsStep
          title={CONTENT.title}
          draft={draft}
          onChange={changeDraft}
          onContinue={previewCatches}
          onChooseFile={chooseFile}
        />
      );
    }
    if (!result) {
      return <ImportStartStep content={CONTENT} onChooseFile={chooseFile} onUndo={undoImport} />;
    }
    return (
      <ImportDoneStep
        content={CONTENT}
        result={result}
        onView={() => navigation.popTo('Insights')}
        onUndo={undoImport}
      />
    );
  }

  return (
    <FileTaskScreen title={CONTENT.title} task={task} onChooseFile={chooseFile}>
      {renderStep()}
    </FileTaskScreen>
  );
}
