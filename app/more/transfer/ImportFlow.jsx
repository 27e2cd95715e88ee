import { useNavigation } from '@react-navigation/native';

import FileTaskScreen from './FileTaskScreen';
import ImportDoneStep from './ImportDoneStep';
import ImportStartStep from './ImportStartStep';

/** Shows the current step of a `useImportFlow`. `renderDraft()` draws the steps of a chosen file. */
export default function ImportFlow({ content, flow, renderDraft }) {
  const navigation = useNavigation();
  const { task, draft, result, chooseFile, undoImport } = flow;

  function renderStep() {
    if (draft) return renderDraft();
    if (!result) {
      return <ImportStartStep content={content} onChooseFile={chooseFile} onUndo={undoImport} />;
    }
    return (
      <ImportDoneStep
        content={content}
        result={result}
        onView={() => navigation.popTo(content.viewRouteName)}
        onUndo={undoImport}
      />
    );
  }

  return (
    <FileTaskScreen title={content.title} task={task} onChooseFile={chooseFile}>
      {renderStep()}
    </FileTaskScreen>
  );
}
