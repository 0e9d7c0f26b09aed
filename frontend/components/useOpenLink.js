import { useLinkTo } from '@react-navigation/native';

import { useServices } from '../services/ServicesContext';
import { showErrorToast } from '../stores/toastStore';
import { parseShareLink } from '../utils/links';

/** Returns a function that opens a URL that a user wrote: a share link in the app, and any other in the browser. */
export default function useOpenLink() {
  const { apiUrl, browser } = useServices();
  const linkTo = useLinkTo();
  return (url) => {
    const path = parseShareLink(apiUrl, url);
    if (path) linkTo(`/${path}`);
    else browser.openLink(url).catch(showErrorToast);
  };
}
