import { canAttachFix } from '../../../domain/catchForm';
import { createPositionInput } from '../../../domain/positionInput';

/** Sets the catch's time, and drops a fix that the form attached for another time. */
export function changeCatchTime({ initialValues, getValues, editValue }, caughtAt) {
  const isFixValid = canAttachFix(caughtAt, Date.parse(initialValues.caughtAt));
  if (getValues('position').source === 'auto' && !isFixValid) {
    editValue('position', createPositionInput('none'));
  }
  editValue('caughtAt', caughtAt);
}
