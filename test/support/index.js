export {
  createApplicationValues,
  KYC_REJECTION_REASON,
  PRODUCTS,
  startFakeServer,
} from '../fake-server';
export { PHOTO_BASE64 } from './cameraStandIn';
export { renderApp } from './renderApp';
export { APP_VERSION, createTestDevice } from './testDevice';
