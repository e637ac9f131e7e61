import { pick } from '@react-native-documents/picker';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => require('../../support/documentPickerMock'));
jest.mock('react-native-image-picker', () => ({}));

let sentParts;

class RecordingRequest {
  status = 201;
  responseText = '{}';
  onloadend = null;
  upload = { addEventListener() {} };

  open() {}

  setRequestHeader() {}

  getAllResponseHeaders() {
    return 'content-type: application/json';
  }

  send(body) {
    sentParts = body.getParts();
    this.onloadend();
  }
}

// axios reads these globals as it loads. The other tests upload through fetch and Node's FormData.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = RecordingRequest;
const { network } = require('../../../src/device/native/network');
const { pickers } = require('../../../src/device/native/pickers');
const { createHttpClient } = require('../../../src/services/api/client');
const { postFile } = require('../../../src/services/api/upload');

it("hands a picked file to React Native's networking as a multipart part with its URI", async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'flyer.pdf', size: 10 }]);
  const http = createHttpClient({
    apiUrl: 'https://example.org',
    adapter: network.sendRequest,
    onReachabilityChange() {},
  });

  await postFile(http, '/files', { file: await pickers.pickDocument('pdf'), onProgress() {} });

  expect(sentParts).toMatchObject([{ fieldName: 'file', uri: 'content://documents/1' }]);
});
