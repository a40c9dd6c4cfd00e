import NativeFormData from 'react-native/Libraries/Network/FormData';
import { sendHttp } from './fake-server';

/** The uploads so far, each with its `parts` as React Native's own FormData hands them over. */
export const uploads = [];

class FakeRequest {
  upload = {};
  headers = {};

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.onabort();
  }

  send(form) {
    this.parts = form.getParts();
    uploads.push(this);
    sendHttp(this).then(
      ({ status, body }) => Object.assign(this, { status, responseText: body }).onload(),
      () => this.onerror(),
    );
  }
}

// Sends `submitPhotos` to the fake server, where it can be answered, failed or delayed.
beforeEach(() => {
  uploads.length = 0;
  Object.assign(globalThis, { XMLHttpRequest: FakeRequest, FormData: NativeFormData });
});
