import { useMemo, useState } from 'react';

import { usePlatform, useServices } from '../../../context/AppContext';
import { formatCount } from '../../../domain/text';
import FileTaskScreen from './FileTaskScreen';
import ImportDoneStep from './ImportDoneStep';
import ImportPreviewStep from './ImportPreviewStep';
import ImportStartStep from './ImportStartStep';
import MarkPreview from './MarkPreview';
import { useFileTask } from './useFileTask';
import { useUndoImport } from './useUndoImport';

const CONTENT = {
  title: 'Import Marks',
  type: 'location',
  formatRecords: (count) => formatCount(count, 'mark'),
  chooseLabel: 'Choose GPX File',
  viewLabel: 'View Saved Waypoints',
  intro: {
    icon: 'flag-outline',
    title: 'Bring your marks aboard',
    message: 'From Garmin, Navionics, Furuno, Raymarine, OpenCPN and anything else that saves GPX.',
  },
  steps: [
    {
      icon: 'hardware-chip-outline',
      title: 'Export your waypoints as GPX',
      subtitle: 'On a chartplotter, save them to its memory card',
    },
    {
      icon: 'phone-portrait-outline',
      title: 'Get the file onto this phone',
      subtitle: 'By email, cloud drive or card reader, up to 25 MB',
    },
    {
      icon: 'map-outline',
      title: 'Check them on the map',
      subtitle: 'Marks you already have are skipped',
    },
  ],
};

function selectPoints(preview, includesRoutes) {
  const groups = includesRoutes ? [preview.waypoints, preview.routePoints] : [preview.waypoints];
  const candidates = groups.flatMap((group) => group.candidates);
  const duplicateCount = groups.reduce((total, group) => total + group.duplicateCount, 0);
  return { candidates, newCount: candidates.length, duplicateCount, skipped: preview.skipped };
}

/** Imports marks from a GPX file: choose, preview, save, undo. */
export default function ImportMarksScreen({ navigation }) {
  const { haptics } = usePlatform();
  const { markImporter } = useServices();
  const task = useFileTask();
  const [draft, setDraft] = useState(null);
  const [result, setResult] = useState(null);
  const undoImport = useUndoImport({ ...CONTENT, task, onUndone: () => setResult(null) });
  const { preview, includesRoutes } = draft ?? {};
  const selection = useMemo(
    () => preview && selectPoints(preview, includesRoutes),
    [preview, includesRoutes],
  );

  const chooseFile = () =>
    task.chooseFile(async (file, reportProgress) => {
      const filePreview = await markImporter.preview(file, reportProgress);
      const hasWaypoints = filePreview.waypoints.pointCount > 0;
      setDraft({ file, preview: filePreview, includesRoutes: !hasWaypoints, kindsByGroup: {} });
    });

  const saveMarks = () =>
    task.runTask(
      { label: 'Saving your marks', failureTitle: 'No marks were imported' },
      async (reportProgress) => {
        const { candidates, duplicateCount, skipped } = selection;
        const { file, kindsByGroup } = draft;
        const summary = await markImporter.save(file, candidates, kindsByGroup, reportProgress);
        haptics.notifySuccess();
        setResult({ ...summary, duplicateCount, skipped });
        setDraft(null);
      },
    );

  function renderStep() {
    if (draft) {
      return (
        <ImportPreviewStep
          content={CONTENT}
          fileName={draft.file.name}
          counts={selection}
          onImport={saveMarks}
          onChooseFile={chooseFile}
        >
          <MarkPreview
            draft={draft}
            candidates={selection.candidates}
            onChange={(changes) => setDraft({ ...draft, ...changes })}
          />
        </ImportPreviewStep>
      );
    }
    if (!result) {
      return <ImportStartStep content={CONTENT} onChooseFile={chooseFile} onUndo={undoImport} />;
    }
    return (
      <ImportDoneStep
        content={CONTENT}
        result={result}
        onView={() => navigation.popTo('SavedWaypoints')}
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
