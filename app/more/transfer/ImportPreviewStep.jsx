import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import { capitalizeText } from '../../../domain/text';
import ImportCounts from './ImportCounts';
import SkippedList from './SkippedList';

/**
 * The frame of an import's preview: the counts, then its children, then what is skipped.
 * @param {{ newCount: number, duplicateCount: number, skipped: object[] }} counts
 */
export default function ImportPreviewStep({
  content,
  fileName,
  counts,
  onImport,
  onChooseFile,
  children,
}) {
  const hasNewRecords = counts.newCount > 0;
  const isAllSaved = counts.duplicateCount > 0 && counts.skipped.length === 0;
  const chooseButton = (
    <Button
      label="Choose Another File"
      variant={hasNewRecords ? 'text' : 'primary'}
      onPress={onChooseFile}
    />
  );
  const countText = content.formatRecords(counts.newCount).split(' ').map(capitalizeText).join(' ');
  const importButton = <Button label={`Import ${countText}`} onPress={onImport} />;
  return (
    <Screen title={content.title} footer={hasNewRecords ? importButton : chooseButton}>
      <ImportCounts fileName={fileName} counts={counts} />
      {!hasNewRecords && isAllSaved && (
        <Banner message="Nothing to add. All of these are on this phone already." />
      )}
      {children}
      <SkippedList skipped={counts.skipped} />
      {hasNewRecords && chooseButton}
    </Screen>
  );
}
