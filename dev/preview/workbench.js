// The page around the phone frame, with the controls of its stand-ins.
import { createRoot } from 'react-dom/client';

import { Controls } from './controls/Controls';
import './controls/controls.css';

const phone = document.getElementById('phone');
const root = createRoot(document.getElementById('controls'));
let loadCount = 0;

// Each load of the phone creates new stand-ins, so the controls start afresh too.
function renderControls() {
  const { standIns } = phone.contentWindow;
  if (standIns) {
    loadCount += 1;
    root.render(<Controls key={loadCount} standIns={standIns} />);
  }
}

phone.addEventListener('load', renderControls);
renderControls();
