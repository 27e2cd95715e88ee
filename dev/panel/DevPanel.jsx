import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import { AppContext } from '../../context/AppContext';
import { loadSampleData } from '../samples/loadSampleData';
import BoatControls from './BoatControls';
import GpsControls from './GpsControls';
import Inbox from './Inbox';

const PERMISSION_LABELS = { granted: 'Allowed', undetermined: 'Not asked', blocked: 'Denied' };

function PermissionSelect({ label, name, simulator }) {
  const value = useStore(simulator, (state) => state[name]);
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => simulator.setState({ [name]: target.value })}>
        {Object.entries(PERMISSION_LABELS).map(([permission, text]) => (
          <option key={permission} value={permission}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Controls for the simulated phone. Browser tests reach the same ones as `window.preview`. */
export default function DevPanel({ simulator }) {
  const application = useContext(AppContext);
  const isOnline = useStore(simulator, (state) => state.isOnline);
  const isTextLarge = useStore(simulator, (state) => state.isTextLarge);
  const queryClient = useQueryClient();
  const [sampleStatus, setSampleStatus] = useState('');

  useEffect(() => {
    window.preview = {
      ...application,
      simulator,
      queryClient,
      loadSampleData: () => loadSampleData(application.services),
    };
    return simulator.subscribe((state, previousState) => {
      if (state.locationPermission === previousState.locationPermission) return;
      application.stores.position.getState().restart();
    });
  }, [application, simulator, queryClient]);

  async function loadSamples() {
    setSampleStatus('Loading…');
    await loadSampleData(application.services);
    setSampleStatus('Sample data loaded.');
  }

  return createPortal(
    <aside className="panel">
      <h2>Dev panel</h2>
      <fieldset>
        <legend>Sample data</legend>
        <button onClick={loadSamples}>Load a sample Moreton Bay season</button>
        <p>{sampleStatus}</p>
      </fieldset>
      <GpsControls simulator={simulator} />
      <BoatControls simulator={simulator} />
      <fieldset>
        <legend>Permissions</legend>
        <PermissionSelect label="Location access" name="locationPermission" simulator={simulator} />
        <PermissionSelect label="Camera access" name="cameraPermission" simulator={simulator} />
      </fieldset>
      <fieldset>
        <legend>Display</legend>
        <label>
          Large text
          <input
            type="checkbox"
            checked={isTextLarge}
            onChange={({ target }) => simulator.setState({ isTextLarge: target.checked })}
          />
        </label>
      </fieldset>
      <fieldset>
        <legend>Network</legend>
        <label>
          Phone has signal
          <input
            type="checkbox"
            checked={isOnline}
            onChange={({ target }) => simulator.setState({ isOnline: target.checked })}
          />
        </label>
      </fieldset>
      <fieldset>
        <legend>Weather</legend>
        <p>This is sample weather, not a forecast. Tides, sun and moon are real predictions.</p>
      </fieldset>
      <Inbox />
    </aside>,
    document.body,
  );
}
