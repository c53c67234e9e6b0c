import { constants, gzipSync } from 'node:zlib';
import { JsonText } from '../json-text.js';

/** A shorter body fits in one packet uncompressed. */
const MIN_COMPRESSED_LENGTH = 1024;

/**
 * Sends `body` as JSON, in gzip if the client accepts it. For a page of records, gzipSync takes less
 * of the main thread's time than handing the text to a zlib stream does.
 */
export function sendJson(request, response, body) {
  const text = body instanceof JsonText ? body.text : (JSON.stringify(body) ?? '');
  response.type('application/json; charset=utf-8').vary('Accept-Encoding');
  if (text.length < MIN_COMPRESSED_LENGTH || !request.acceptsEncodings('gzip')) {
    response.send(text);
    return;
  }
  response.set('Content-Encoding', 'gzip').send(gzipSync(text, { level: constants.Z_BEST_SPEED }));
}
