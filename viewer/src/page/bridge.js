/** Sends a report to the app: through the web view's bridge on a phone, to the parent window on the web. */
export function report(message) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(message));
  else if (window.parent !== window) window.parent.postMessage(message, window.origin);
}

/** A phone calls `viewer.send` itself; on the web, commands come from the parent window alone. */
export function onCommand(handle) {
  window.addEventListener('message', (event) => {
    if (event.source === window.parent && event.origin === window.origin) handle(event.data);
  });
}

/** By XHR, because `fetch` cannot read file:// in Android's web view. */
export function loadBytes(url) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onloadend = () => {
      if (request.response && request.status < 400) resolve(request.response);
      else reject(Object.assign(new Error('The model file could not be read.'), { code: 'unreadable' }));
    };
    request.send();
  });
}
