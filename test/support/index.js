export {
  createApplicationValues,
  KYC_REJECTION_REASON,
  PRODUCTS,
  startFakeServer,
} from '../fake-server';
export { PHOTO_BASE64 } from './cameraStandIn';
export { renderApp } from './renderApp';
export {
  findButton,
  findHeading,
  goOffline,
  pressButton,
  pressControl,
  replaceText,
} from './steps';
export { APP_VERSION, createTestDevice } from './testDevice';
