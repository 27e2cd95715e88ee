import { useMemo } from 'react';

import { useServices } from '../../../context/AppContext';
import { formatCount } from '../../../domain/text';
import ImportFlow from './ImportFlow';
import ImportPreviewStep from './ImportPreviewStep';
import MarkPreview from './MarkPreview';
import { useImportFlow } from './useImportFlow';

const CONTENT = {
  title: 'Import Marks',
  type: 'location',
  formatRecords: (count) => formatCount(count, 'mark'),
  chooseLabel: 'Choose GPX File',
  viewLabel: 'View Saved Waypoints',
  viewRouteName: 'SavedWaypoints',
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
      subtitle: 'By email, cloud drive or card reader, up to 25\u00a0MB',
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
export default function ImportMarksScreen() {
  const { markImporter } = useServices();
  const flow = useImportFlow(CONTENT, async (file, reportProgress) => {
    const preview = await markImporter.preview(file, reportProgress);
    return { preview, includesRoutes: preview.waypoints.pointCount === 0, kindsByGroup: {} };
  });
  const { file, preview, includesRoutes, kindsByGroup } = flow.draft ?? {};
  const selection = useMemo(
    () => preview && selectPoints(preview, includesRoutes),
    [preview, includesRoutes],
  );

  const saveMarks = () =>
    flow.saveDraft(selection, (reportProgress) =>
      markImporter.save(file, selection.candidates, kindsByGroup, reportProgress),
    );

  const renderDraft = () => (
    <ImportPreviewStep
      content={CONTENT}
      fileName={file.name}
      counts={selection}
      onImport={saveMarks}
      onChooseFile={flow.chooseFile}
    >
      <MarkPreview
        draft={flow.draft}
        candidates={selection.candidates}
        onChange={flow.changeDraft}
      />
    </ImportPreviewStep>
  );

  return <ImportFlow content={CONTENT} flow={flow} renderDraft={renderDraft} />;
}
