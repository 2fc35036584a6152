/** The native half of expo/fetch. It answers every request with `html`. */
export function createNativeFetchModule(html: string) {
  class NativeResponse extends globalThis.expo.SharedObject {
    requestUrl = '';

    get url() {
      return this.requestUrl;
    }
    get status() {
      return 200;
    }
    get _rawHeaders() {
      return [['Content-Type', 'text/html; charset=utf-8']];
    }
    async startStreaming() {
      return new TextEncoder().encode(html);
    }
  }

  class NativeRequest {
    constructor(private readonly response: NativeResponse) {}

    async start(url: string) {
      this.response.requestUrl = url;
    }
    cancel() {}
  }

  return { NativeRequest, NativeResponse };
}
