import './preview.css';

import { useStore } from 'zustand';

import App from '../../App';
import DevPanel from './DevPanel';

/** The app in a phone-sized frame, with the dev panel beside it on a wide window. */
export default function Preview({ platform, simulator }) {
  const isTextLarge = useStore(simulator, (state) => state.isTextLarge);
  return (
    <div className={isTextLarge ? 'phone large-text' : 'phone'}>
      <App platform={platform}>
        <DevPanel simulator={simulator} />
      </App>
    </div>
  );
}
