import { useState } from 'react';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { METHOD_LABELS } from '../../../domain/catchText';
import CatchResults from './CatchResults';

/** The Method tab: the catches on lure, bait or fly. */
export default function MethodSearch({ text, onClearText }) {
  const [methodType, setMethodType] = useState('lure');
  const header = (
    <ChipRow>
      {Object.entries(METHOD_LABELS).map(([type, label]) => (
        <Chip
          key={type}
          label={label}
          isSelected={type === methodType}
          onPress={() => setMethodType(type)}
        />
      ))}
    </ChipRow>
  );
  return <CatchResults filter={{ text, methodType }} header={header} onClearText={onClearText} />;
}
