import selfsigned from 'selfsigned';
import { writeTemporaryFile } from './admin.js';

const IP_ADDRESS_NAME_TYPE = 7;

/** Returns `{ cert, key, certPath, keyPath }` of a self-signed certificate for 127.0.0.1. */
export async function createCertificate() {
  const altNames = [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }];
  const { cert, private: key } = await selfsigned.generate(
    [{ name: 'commonName', value: '127.0.0.1' }],
    { keyType: 'ec', algorithm: 'sha256', extensions: [{ name: 'subjectAltName', altNames }] },
  );
  return { cert, key, certPath: writeTemporaryFile(cert), keyPath: writeTemporaryFile(key) };
}
