import { Button } from '@mantine/core';
import { IoDownloadOutline } from 'react-icons/io5';

import { useExport } from './api';

const FORMATS = ['xlsx', 'csv'];

export default function ExportButtons({ path, fileStem, params }) {
  const exportFile = useExport(path, fileStem, params);
  return FORMATS.map((format) => (
    <Button
      key={format}
      variant="default"
      leftSection={<IoDownloadOutline size={18} aria-hidden />}
      loading={exportFile.isPending && exportFile.variables === format}
      onClick={() => exportFile.mutate(format)}
    >
      Export {format.toUpperCase()}
    </Button>
  ));
}
