import { Button } from '@mantine/core';
import { useState } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';

import ConfirmModal from '../../components/ConfirmModal';
import { useExport } from './api';

const FORMATS = ['xlsx', 'csv'];

/** With a `warning`, an export asks first. */
export default function ExportButtons({ path, fileStem, params, warning }) {
  const exportFile = useExport(path, fileStem, params);
  const [formatToConfirm, setFormatToConfirm] = useState(null);
  const closeConfirmation = () => setFormatToConfirm(null);
  return (
    <>
      {FORMATS.map((format) => (
        <Button
          key={format}
          variant="default"
          leftSection={<IoDownloadOutline size={18} aria-hidden />}
          loading={exportFile.isPending && exportFile.variables === format}
          onClick={() => (warning ? setFormatToConfirm(format) : exportFile.mutate(format))}
        >
          Export {format.toUpperCase()}
        </Button>
      ))}
      <ConfirmModal
        opened={formatToConfirm !== null}
        title="Export this again?"
        confirmLabel="Export again"
        isDestructive
        isLoading={exportFile.isPending}
        onConfirm={() => exportFile.mutate(formatToConfirm, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      >
        {warning}
      </ConfirmModal>
    </>
  );
}
