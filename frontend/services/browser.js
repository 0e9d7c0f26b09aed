import * as WebBrowser from 'expo-web-browser';

export const browser = {
  openLink: (url) => WebBrowser.openBrowserAsync(url),

  /** Resolves when the page redirects to `returnUrl` or the user closes it. Only the server knows the outcome. */
  async openCheckout(url, returnUrl) {
    await WebBrowser.openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  },
};
