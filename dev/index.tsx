import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import App from '../App';
import { onForeground } from '../src/services/native/appState';
import { clock } from '../src/services/native/clock';
import { openDatabase } from '../src/services/native/database';
import { hapticTick } from '../src/services/native/haptics';
import { newId } from '../src/services/native/ids';
import { keepAwake } from '../src/services/native/keepAwake';
import { region } from '../src/services/native/locale';
import { locator } from '../src/services/native/locator';
import { createPictures } from '../src/services/native/pictures';
import { QrCamera } from '../src/services/native/QrCamera';
import { DemoAdapter } from './demo/DemoAdapter';
import { DevFrame } from './DevFrame';
import { browserFolder } from './standIns/browserFiles';
import { downloadOutbox, renderPdf } from './standIns/browserOutput';
import { BrowserPdfView } from './standIns/BrowserPdfView';
import { BrowserSignaturePad } from './standIns/BrowserSignaturePad';
import { relaySocket } from './standIns/relaySocket';
import { Rig } from './standIns/Rig';
import { scriptedDictation } from './standIns/scriptedDictation';
import { simulatedDevices } from './standIns/simulatedGauges';
import { SimulatedRadio } from './standIns/SimulatedRadio';
import { withFaults } from './standIns/withFaults';

// Left alone, the camera would fetch its QR decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => require('zxing-wasm/reader/zxing_reader.wasm') } });

const rig = new Rig();
const services = withFaults(rig, {
  clock,
  newId,
  region,
  openDatabase,
  documents: browserFolder('documents'),
  cache: browserFolder('cache'),
  radio: new SimulatedRadio(clock, rig, simulatedDevices(clock, rig)),
  openSocket: relaySocket(rig),
  demo: new DemoAdapter(clock),
  pictures: createPictures(URL.revokeObjectURL),
  dictation: scriptedDictation(rig),
  locator,
  renderPdf,
  outbox: downloadOutbox(rig),
  onForeground,
  keepAwake,
  hapticTick,
  openSettings: () => Promise.reject(new Error('In a browser, the dev panel stands for the phone’s settings.')),
  QrCamera,
  SignaturePad: BrowserSignaturePad,
  PdfView: BrowserPdfView,
});

registerRootComponent(() => (
  <DevFrame rig={rig}>
    <App services={services} />
  </DevFrame>
));
