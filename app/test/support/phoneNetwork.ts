import PhoneFormData from 'react-native/Libraries/Network/FormData';
import NodeRequest from 'xhr2';

const BOUNDARY = 'naranhi-test-boundary';

export const FormData = PhoneFormData;

/** Sends React Native's own `FormData` as its native side does. A file's `uri` is a data URI. */
export class XMLHttpRequest extends NodeRequest {
  send(body) {
    if (!(body instanceof FormData)) return super.send(body);
    this.setRequestHeader('Content-Type', `multipart/form-data; boundary=${BOUNDARY}`);
    const chunks = [...body.getParts().flatMap(chunksOf), `--${BOUNDARY}--\r\n`];
    return super.send(Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))));
  }
}

function chunksOf({ headers, string, uri }) {
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const content = string ?? Buffer.from(uri.split(',')[1], 'base64');
  return [`--${BOUNDARY}\r\n`, ...head, '\r\n', content, '\r\n'];
}
