import { usePlatform } from '../../context/AppContext';
import { useFeedback } from '../../context/FeedbackContext';
import { getTelephoneUrl } from '../../domain/emergency';
import { bindNumbers } from '../../domain/lineBreaks';

/** Returns `callContact(contact)`, which asks and then dials, or offers to copy the number. */
export default function useCallContact() {
  const { clipboard, dialer } = usePlatform();
  const { confirm, showSuccess } = useFeedback();

  return async ({ category, label, organisation, phone }) => {
    const shouldCall = await confirm({
      title: `Call ${phone}?`,
      message: `${label}\n${organisation}`,
      confirmLabel: 'Call',
      isDestructive: category === 'emergency',
    });
    if (!shouldCall || (await dialer.open(getTelephoneUrl(phone)))) return;

    const shouldCopy = await confirm({
      title: 'The call didn’t start',
      message: `Dial ${bindNumbers(phone)} from another phone, or copy the number.`,
      confirmLabel: 'Copy Number',
      cancelLabel: 'Close',
    });
    if (!shouldCopy) return;
    await clipboard.copyText(phone);
    showSuccess('Number copied');
  };
}
