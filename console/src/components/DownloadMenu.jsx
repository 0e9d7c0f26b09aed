import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { IoDownloadOutline } from 'react-icons/io5';

import { downloadFile } from '../api/client';

export default function DownloadMenu({ label, path, fileStem, params }) {
  const download = useMutation({
    mutationFn: (format) => downloadFile(path, `${fileStem}.${format}`, { ...params, format }),
  });
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button
          variant="default"
          loading={download.isPending}
          leftSection={<IoDownloadOutline size={16} aria-hidden />}
        >
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item onClick={() => download.mutate('xlsx')}>Excel (XLSX)</Menu.Item>
        <Menu.Item onClick={() => download.mutate('csv')}>CSV</Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
