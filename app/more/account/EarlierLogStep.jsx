import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import { useFeedback } from '../../../context/FeedbackContext';
import { addEmailLineBreak } from '../../../domain/lineBreaks';
import StepIntroduction from './StepIntroduction';

/**
 * Asks what to do with the log of an account that was deleted and has now been created again.
 * @param {(shouldErase: boolean) => void} onChoose
 */
export default function EarlierLogStep({ email, recordsText, isBusy, onChoose }) {
  const { confirm } = useFeedback();

  async function confirmErasure() {
    const isConfirmed = await confirm({
      title: 'Erase the old log?',
      message: `This erases ${recordsText} from this phone. It may be the only copy, and it can’t be undone.`,
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) onChoose(true);
  }

  const footer = (
    <>
      <Button label="Keep and Back Up" isLoading={isBusy} onPress={() => onChoose(false)} />
      <Button
        label="Erase Old Log"
        variant="dangerSecondary"
        isDisabled={isBusy}
        onPress={confirmErasure}
      />
    </>
  );
  return (
    <Screen title="Sign In" footer={footer}>
      <StepIntroduction icon="archive-outline" tone="warning" title="Keep your old log?">
        This phone holds {recordsText} from an earlier account for {addEmailLineBreak(email)}, which
        is no longer on the server.
      </StepIntroduction>
    </Screen>
  );
}
