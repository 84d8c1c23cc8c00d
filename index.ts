import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { DemoAdapter } from './dev/demo/DemoAdapter';
import type { Services } from './src/services';
import { onForeground, openSettings } from './src/services/native/appState';
import { clock } from './src/services/native/clock';
import { openDatabase } from './src/services/native/database';
import { dictation } from './src/services/native/dictation';
import { cache, discardCached, documents } from './src/services/native/files';
import { hapticTick } from './src/services/native/haptics';
import { newId } from './src/services/native/ids';
import { keepAwake } from './src/services/native/keepAwake';
import { region } from './src/services/native/locale';
import { locator } from './src/services/native/locator';
import { canEmail, email } from './src/services/native/mail';
import { PdfView } from './src/services/native/PdfView';
import { createPictures } from './src/services/native/pictures';
import { print, renderPdf } from './src/services/native/printing';
import { QrCamera } from './src/services/native/QrCamera';
import { radio } from './src/services/native/radio';
import { share } from './src/services/native/sharing';
import { SignaturePad } from './src/services/native/SignaturePad';
import { openSocket } from './src/services/native/socket';

const services: Services = {
  clock,
  newId,
  region,
  openDatabase,
  documents,
  cache,
  radio,
  openSocket,
  demo: new DemoAdapter(clock),
  pictures: createPictures(discardCached),
  dictation,
  locator,
  renderPdf,
  outbox: { canEmail, email, share, print },
  onForeground,
  keepAwake,
  hapticTick,
  openSettings,
  QrCamera,
  SignaturePad,
  PdfView,
};

registerRootComponent(() => createElement(App, { services }));
