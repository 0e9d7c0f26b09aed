import { Image } from '@mantine/core';
import { useCallback } from 'react';

import QueryContent from '../../components/QueryContent';
import { useImageBlob } from './api';

export function BlobImage({ blob }) {
  const attachBlob = useCallback(
    (element) => {
      const url = URL.createObjectURL(blob);
      element.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <Image ref={attachBlob} alt="Attached image" radius="md" fit="contain" mah={360} />;
}

/** An image at an API `path`. The request needs the token, which an `img` element cannot send. */
export function ApiImage({ path }) {
  return <QueryContent query={useImageBlob(path)}>{(blob) => <BlobImage blob={blob} />}</QueryContent>;
}
