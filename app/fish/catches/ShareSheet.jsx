import { useEffect, useEffectEvent, useRef, useState } from 'react';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Sheet from '../../../components/Sheet';
import { useSpecies } from '../../../components/species/useSpecies';
import { usePlatform } from '../../../context/AppContext';
import { useFeedback } from '../../../context/FeedbackContext';
import ShareCard from './ShareCard';

// Lets the native views finish drawing before they are captured.
const CAPTURE_DELAY_MS = 100;

/** Shows the picture of a catch that is shared, and opens the phone's share sheet once it is drawn. */
export default function ShareSheet({ record, onClose }) {
  const { images, share } = usePlatform();
  const { showError } = useFeedback();
  const cardRef = useRef(null);
  const [isDisplayed, setIsDisplayed] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const photo = record.photos.find(({ localUri }) => localUri);
  const hasDrawing = Boolean(useSpecies(record.speciesId)?.imageUrl);
  const isDrawn = isDisplayed || (!photo && !hasDrawing);

  async function shareCard() {
    if (isSharing) return;
    setIsSharing(true);
    try {
      const uri = await images.captureView(cardRef);
      await share.shareFile(uri, {
        mimeType: 'image/jpeg',
        UTI: 'public.jpeg',
        dialogTitle: record.speciesName,
      });
    } catch (error) {
      showError('The catch wasn’t shared', error);
    } finally {
      setIsSharing(false);
    }
  }

  const shareDrawnCard = useEffectEvent(shareCard);
  useEffect(() => {
    if (!isDrawn) return undefined;
    const timeoutId = setTimeout(() => shareDrawnCard(), CAPTURE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isDrawn]);

  return (
    <Sheet title="Share Catch" onClose={onClose}>
      <Card isFlush>
        <ShareCard
          ref={cardRef}
          record={record}
          photo={photo}
          onDisplay={() => setIsDisplayed(true)}
        />
      </Card>
      <AppText variant="secondary" color="textMuted">
        Only this picture is shared. Your spot and your notes stay secret.
      </AppText>
      <Button
        label="Share Picture"
        icon="share-outline"
        isLoading={isSharing}
        onPress={shareCard}
      />
    </Sheet>
  );
}
