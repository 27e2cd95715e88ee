import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPreviewPlatform } from './createPreviewPlatform';
import Preview from './panel/Preview';
import { createSimulator } from './simulator';

// Browser tests set `window.simulatorState` to choose the state that the phone starts in.
const simulator = createSimulator(window.simulatorState);

createPreviewPlatform(simulator).then((platform) =>
  registerRootComponent(() => createElement(Preview, { platform, simulator })),
);
