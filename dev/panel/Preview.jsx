import './preview.css';

import App from '../../App';
import DevPanel from './DevPanel';

/** The app in a phone-sized frame, with the dev panel beside it on a wide window. */
export default function Preview({ platform, simulator }) {
  return (
    <div className="phone">
      <App platform={platform}>
        <DevPanel simulator={simulator} />
      </App>
    </div>
  );
}
